import { createId } from '@/src/libs/identifier/create-id';
import { startNetworkInput } from '@/src/libs/stream/network-input';
import { listSenderEndpoints } from '@/src/libs/stream/peer-record';
import {
  removeInputState,
  requestPeerScan,
  selectRememberedCode,
  setInputState,
  useNetworkStore,
} from '@/src/store/useNetworkStore';
import type { CreateFrameSource } from '@/src/types/frame.type';
import type { Services } from '@/src/types/services.type';
import type {
  SourceFactory,
  SourceHost,
  SourceInputs,
} from '@/src/types/source.type';

type NetworkSourceServices = Pick<
  Services,
  'appLifecycle' | 'clock' | 'deviceInfo' | 'streamCodec' | 'tcp'
>;

/** Each source reconnects when its sender or access code changes, and on foreground. */
export function createNetworkSourceFactory(
  services: NetworkSourceServices,
  createBlackSource: CreateFrameSource,
): SourceFactory<SourceInputs['network']> {
  return (playable, engineHost) => {
    const inputId = createId();
    let config = playable.config;
    let stopInput = () => {};

    const host: SourceHost = {
      setFrameSource: source => engineHost.setFrameSource(source),
      setStatus(status) {
        setInputState(inputId, { config, state: status.state });
        engineHost.setStatus(status);
      },
    };

    function restartInput(): void {
      stopInput();
      const accessCode = selectRememberedCode(
        useNetworkStore.getState(),
        config,
      );
      // A preset from another device arrives without a code.
      if (!accessCode) {
        host.setFrameSource(createBlackSource);
        host.setStatus({ state: 'accessCodeRejected' });
        return;
      }
      host.setStatus({ state: 'loading' });
      stopInput = startNetworkInput(
        {
          ...services,
          createBlackSource,
          request: {
            accessCode,
            viewerKind: 'beamdeck',
            viewerName: services.deviceInfo.getDeviceName(),
            expectedPeerId: config.peerId,
          },
          listEndpoints: () =>
            listSenderEndpoints(config, useNetworkStore.getState().peers),
        },
        host,
      );
    }

    const subscriptions = [
      requestPeerScan(),
      services.appLifecycle.onForegroundChange(isForeground =>
        isForeground ? restartInput() : stopInput(),
      ),
      useNetworkStore.subscribe((state, previous) => {
        if (
          selectRememberedCode(state, config) !==
          selectRememberedCode(previous, config)
        ) {
          restartInput();
        }
      }),
    ];
    restartInput();

    return {
      update(nextPlayable) {
        config = nextPlayable.config;
        restartInput();
      },
      close() {
        subscriptions.forEach(unsubscribe => unsubscribe());
        stopInput();
        removeInputState(inputId);
      },
    };
  };
}
