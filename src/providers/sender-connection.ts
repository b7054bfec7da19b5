import i18next from 'i18next';
import { shallow } from 'zustand/shallow';
import { generateAccessCode } from '@/src/libs/stream/access-code';
import { startMixEncoder } from '@/src/libs/stream/mix-encoder';
import { startPublishedSender } from '@/src/libs/stream/published-sender';
import { selectStreamFormat } from '@/src/libs/stream/stream-format';
import type { AccessPolicy } from '@/src/libs/stream/stream-sender';
import {
  setAccessCode,
  setSenderStatus,
  setViewers,
  useNetworkStore,
  type NetworkState,
} from '@/src/store/useNetworkStore';
import { showNotice } from '@/src/store/useNoticeStore';
import {
  selectEffectiveFormat,
  useSettingsStore,
} from '@/src/store/useSettingsStore';
import type { Unsubscribe } from '@/src/types/common.type';
import type { Engine } from '@/src/types/engine.type';
import type { Services } from '@/src/types/services.type';
import type { ViewerKind } from '@/src/types/stream.type';

type SenderServices = Pick<
  Services,
  'clock' | 'deviceInfo' | 'discovery' | 'secureRandom' | 'streamCodec' | 'tcp'
>;

function selectAllowedKinds(state: NetworkState): ViewerKind[] {
  const senderKinds: ViewerKind[] = state.isSenderEnabled
    ? ['beamdeck', 'player']
    : [];
  return state.isSyphonEnabled ? [...senderKinds, 'syphonHelper'] : senderKinds;
}

function selectPolicyInputs(state: NetworkState) {
  return [state.accessCode, state.isSenderEnabled, state.isSyphonEnabled];
}

function getStreamFormat() {
  return selectStreamFormat(selectEffectiveFormat(useSettingsStore.getState()));
}

/** Serves the mix, following the toggles, the access code and the output format. */
export function connectSender(
  services: SenderServices,
  engine: Pick<Engine, 'attachSink'>,
): Unsubscribe {
  const initialAccessCode =
    useNetworkStore.getState().accessCode ??
    generateAccessCode(services.secureRandom);
  setAccessCode(initialAccessCode);
  let hasReportedError = false;

  function getPolicy(): AccessPolicy {
    const state = useNetworkStore.getState();
    return {
      accessCode: state.accessCode ?? initialAccessCode,
      allowedKinds: selectAllowedKinds(state),
    };
  }

  const sender = startPublishedSender({
    tcp: services.tcp,
    clock: services.clock,
    discovery: services.discovery,
    identity: {
      peerId: useNetworkStore.getState().peerId,
      name: services.deviceInfo.getDeviceName(),
    },
    policy: getPolicy(),
    startEncoder: listener =>
      startMixEncoder(
        services.streamCodec,
        engine,
        getStreamFormat(),
        listener,
      ),
    onStatusChange: setSenderStatus,
    onViewersChange: setViewers,
    onEncoderError() {
      // Viewers retry every few seconds, and each retry can fail again.
      if (!hasReportedError) {
        hasReportedError = true;
        showNotice({
          tone: 'error',
          message: i18next.t('network:sender.encoderFailed'),
        });
      }
    },
  });

  const subscriptions = [
    useNetworkStore.subscribe((state, previous) => {
      if (!shallow(selectPolicyInputs(state), selectPolicyInputs(previous))) {
        sender.setPolicy(getPolicy());
      }
    }),
    useSettingsStore.subscribe((state, previous) => {
      if (
        !shallow(selectEffectiveFormat(state), selectEffectiveFormat(previous))
      ) {
        sender.restartEncoder();
      }
    }),
  ];

  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    sender.close();
  };
}
