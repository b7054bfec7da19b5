import { useEffect, type PropsWithChildren } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { createBlackSource } from '@/src/engine/sources/network/black-source';
import { useEngine } from '@/src/hooks/useEngine';
import { useIsForeground } from '@/src/hooks/useIsForeground';
import { useServices } from '@/src/hooks/useServices';
import { startNdiOutput } from '@/src/libs/stream/ndi-output';
import { parsePeerRecords } from '@/src/libs/stream/peer-record';
import { selectStreamFormat } from '@/src/libs/stream/stream-format';
import { STREAM_SERVICE_TYPE } from '@/src/libs/stream/stream-protocol';
import {
  selectIsServing,
  setNdiEnabled,
  setNdiStatus,
  setPeers,
  useNetworkStore,
} from '@/src/store/useNetworkStore';
import {
  selectEffectiveFormat,
  useSettingsStore,
} from '@/src/store/useSettingsStore';
import { createNetworkSourceFactory } from './network-source-factory';
import { connectSender } from './sender-connection';

/** The system closes sockets and codecs in the background, so all are reopened on return. */
export function NetworkProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const engine = useEngine();
  const isForeground = useIsForeground();
  const isServing = useNetworkStore(selectIsServing);
  const isNdiEnabled = useNetworkStore(state => state.isNdiEnabled);
  const isScanning = useNetworkStore(state => state.peerScanCount > 0);
  const outputFormat = useSettingsStore(useShallow(selectEffectiveFormat));

  useEffect(
    () =>
      engine.registerSourceFactory(
        'network',
        createNetworkSourceFactory(services, createBlackSource),
      ),
    [services, engine],
  );

  useEffect(() => {
    if (isServing && isForeground) {
      return connectSender(services, engine);
    }
  }, [services, engine, isServing, isForeground]);

  useEffect(() => {
    if (!services.ndi.isAvailable) {
      setNdiEnabled(false);
    } else if (isNdiEnabled && isForeground) {
      return startNdiOutput({
        ...services,
        engine,
        format: selectStreamFormat(outputFormat),
        onStatusChange: setNdiStatus,
      });
    }
  }, [services, engine, isNdiEnabled, isForeground, outputFormat]);

  useEffect(() => {
    if (isScanning && isForeground) {
      const stopBrowsing = services.discovery.browseServices(
        STREAM_SERVICE_TYPE,
        records => setPeers(parsePeerRecords(records, 'beamdeck')),
      );
      return () => {
        stopBrowsing();
        setPeers([]);
      };
    }
  }, [services, isScanning, isForeground]);

  return children;
}
