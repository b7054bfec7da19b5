import { MidiModulationForm } from '@/src/components/midi/midi-modulation-form.component';
import type { Modulation } from '@/src/types/slider.type';
import { AudioForm } from './audio-form.component';
import { LfoForm } from './lfo-form.component';
import { MotionForm } from './motion-form.component';

interface ModulationFormProps {
  modulation: Modulation;
  onChange: (modulation: Modulation) => void;
}

export function ModulationForm({ modulation, onChange }: ModulationFormProps) {
  switch (modulation.source) {
    case 'midi':
      return <MidiModulationForm modulation={modulation} onChange={onChange} />;
    case 'lfo':
      return <LfoForm modulation={modulation} onChange={onChange} />;
    case 'audio':
      return <AudioForm modulation={modulation} onChange={onChange} />;
    case 'motion':
      return <MotionForm modulation={modulation} onChange={onChange} />;
  }
}
