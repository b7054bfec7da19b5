import type { CoreFakes } from '@/dev/fakes/core/core-fakes';
import type { FakeGroup, PanelControl } from '@/dev/fakes/fake-group.type';
import { fakeDiscovery, LOCAL_ADDRESS } from '@/dev/fakes/midi/fake-discovery';
import { DEFAULT_STREAM_PORT } from '@/src/libs/stream/stream-protocol';
import { startStreamReceiver } from '@/src/libs/stream/stream-receiver';
import { useNetworkStore } from '@/src/store/useNetworkStore';
import type { NetworkServices } from '@/src/types/network.type';
import type { ReceiverStatus, ViewerKind } from '@/src/types/stream.type';
import { unwrapPayload } from './fake-encoder';
import { createFakeNdi, fakeFrameReader } from './fake-ndi';
import { createFakePeer } from './fake-peer';
import { FAKE_PEER } from './fake-peer-profile';
import { createFakeStreamCodec } from './fake-stream-codec';
import { createFakeTcpNetwork } from './fake-tcp';
import { drawRings, getCenterColor } from './thumbnail-frames';

const VIEWER_DEVICES: Record<ViewerKind, { name: string; host: string }> = {
  beamdeck: { name: 'Bar screen', host: '192.0.2.31' },
  syphonHelper: { name: 'Booth MacBook', host: '192.0.2.32' },
  player: { name: '', host: '192.0.2.33' },
};

interface FakeViewer {
  status: ReceiverStatus;
  centerColor: number[] | null;
  close(): void;
}

export function createNetworkFakes({ services: { clock } }: CoreFakes) {
  const network = createFakeTcpNetwork(clock);
  const { streamCodec, getEncoderCount, getDecoderCount } =
    createFakeStreamCodec();
  const { ndi, controls: ndiControls } = createFakeNdi();
  const peer = createFakePeer(clock, network, fakeDiscovery, () =>
    drawRings(clock.getTimeMs(), FAKE_PEER.centerColor),
  );
  const viewers = new Map<ViewerKind, FakeViewer>();
  peer.turnOn();

  function disconnectViewer(kind: ViewerKind): void {
    viewers.get(kind)?.close();
    viewers.delete(kind);
  }

  /** Another device runs the real receiver against this one. */
  function connectViewer(kind: ViewerKind, accessCode: string): void {
    disconnectViewer(kind);
    const { name, host } = VIEWER_DEVICES[kind];
    const { close } = startStreamReceiver({
      clock,
      tcp: network.createTcp(host),
      request: {
        accessCode,
        viewerKind: kind,
        viewerName: name,
        expectedPeerId: null,
      },
      listEndpoints: () => [{ host: LOCAL_ADDRESS, port: DEFAULT_STREAM_PORT }],
      onParameterSets() {},
      onAccessUnit({ data }) {
        viewer.centerColor = getCenterColor(unwrapPayload(data));
      },
      onStatusChange(status) {
        viewer.status = status;
      },
    });
    const viewer: FakeViewer = {
      status: 'connecting',
      centerColor: null,
      close,
    };
    viewers.set(kind, viewer);
  }

  function createViewerControl(label: string, kind: ViewerKind): PanelControl {
    return {
      kind: 'choice',
      label,
      options: ['off', 'on'],
      initialValue: 'off',
      onChange: value =>
        value === 'on'
          ? connectViewer(kind, useNetworkStore.getState().accessCode ?? '')
          : disconnectViewer(kind),
    };
  }

  const services: NetworkServices = {
    frameReader: fakeFrameReader,
    ndi,
    secureRandom: {
      generateInteger: upperBound =>
        crypto.getRandomValues(new Uint32Array(1))[0] % upperBound,
    },
    streamCodec,
    tcp: network.createTcp(LOCAL_ADDRESS),
  };
  const controls = {
    peer,
    ndi: ndiControls,
    connectViewer,
    disconnectViewer,
    getViewerStatus: (kind: ViewerKind) => viewers.get(kind)?.status,
    getViewerColor: (kind: ViewerKind) => viewers.get(kind)?.centerColor,
    getEncoderCount,
    getDecoderCount,
    getSocketCount: () => network.countOpenSockets(LOCAL_ADDRESS),
    setIsOnline: (isOnline: boolean) =>
      network.setIsReachable(LOCAL_ADDRESS, isOnline),
  };
  const panelControls: PanelControl[] = [
    {
      kind: 'choice',
      label: `Peer (code ${FAKE_PEER.accessCode})`,
      options: ['on', 'off'],
      initialValue: 'on',
      onChange: value => (value === 'on' ? peer.turnOn() : peer.turnOff()),
    },
    createViewerControl('Viewer', 'beamdeck'),
    createViewerControl('Syphon helper', 'syphonHelper'),
    {
      kind: 'choice',
      label: 'NDI receivers',
      options: ['0', '1'],
      initialValue: '0',
      onChange: count => ndiControls.setReceiverCount(Number(count)),
    },
  ];
  return {
    services,
    controls,
    panelControls,
  } satisfies FakeGroup<NetworkServices>;
}
