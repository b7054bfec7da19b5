import type { FakeGroupFactory } from '@/dev/fakes/fake-group.type';
import type { LocalNetworkAccess } from '@/src/types/discovery.type';
import type { MidiServices } from '@/src/types/midi.type';
import { fakeDiscovery } from './fake-discovery';
import { fakeUdp } from './fake-udp';

interface MidiControls {
  setLocalNetworkAccess(access: LocalNetworkAccess): void;
}

export const createMidiFakes: FakeGroupFactory<
  MidiServices,
  MidiControls
> = () => ({
  services: { discovery: fakeDiscovery, udp: fakeUdp },
  controls: { setLocalNetworkAccess: fakeDiscovery.setLocalNetworkAccess },
  panelControls: [],
});
