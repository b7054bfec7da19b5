import { AnimatableSlider } from '@/src/components/modulation/animatable-slider.component';
import { getParameterName } from '@/src/libs/effect/effect-names';
import { buildSliderKey, createSlider } from '@/src/libs/slider/slider-ref';
import type { SliderRef, SliderSpec } from '@/src/types/slider.type';

interface ParameterSlidersProps {
  /** The id of the effect or of the generator's playable. */
  ownerId: string;
  specs: Record<string, SliderSpec>;
  sliders: Record<string, SliderRef | undefined>;
  onChange: (
    parameterName: string,
    spec: SliderSpec,
    patch: Partial<SliderRef>,
  ) => void;
}

export function ParameterSliders({
  ownerId,
  specs,
  sliders,
  onChange,
}: ParameterSlidersProps) {
  return Object.entries(specs).map(([parameterName, spec]) => {
    const sliderKey = buildSliderKey(ownerId, parameterName);
    return (
      <AnimatableSlider
        key={sliderKey}
        sliderKey={sliderKey}
        label={getParameterName(parameterName)}
        spec={spec}
        slider={sliders[parameterName] ?? createSlider(spec)}
        onChange={patch => onChange(parameterName, spec, patch)}
      />
    );
  });
}
