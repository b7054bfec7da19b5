import { useEffect, useState, type PropsWithChildren } from 'react';
import { useEngine } from '@/src/hooks/useEngine';
import { useServices } from '@/src/hooks/useServices';
import { createMidi } from '@/src/libs/midi/midi';
import { buildSessionName } from '@/src/libs/rtp-midi/peer';
import { useMidiStore } from '@/src/store/useMidiStore';
import type { Midi } from '@/src/types/midi.type';
import { connectMidi } from './midi-connection';
import { connectNetworkMidi } from './network-midi-connection';

export function MidiProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const engine = useEngine();
  const isNetworkMidiOn = useMidiStore(state => state.isNetworkMidiOn);
  const [midi, setMidi] = useState<Midi | null>(null);

  useEffect(() => {
    const nextMidi = createMidi(services.midiInput);
    const disconnect = connectMidi(nextMidi, engine, services.clock);
    setMidi(nextMidi);
    return () => {
      disconnect();
      nextMidi.dispose();
    };
  }, [engine, services]);

  useEffect(() => {
    if (midi && isNetworkMidiOn) {
      const name = buildSessionName(services.deviceInfo.getDeviceName());
      return connectNetworkMidi(midi, name, services);
    }
  }, [isNetworkMidiOn, midi, services]);

  return children;
}
