import { useTranslation } from 'react-i18next';
import { Chips } from '@/src/components/ui/chips.component';
import { SectionHeader } from '@/src/components/ui/section-header.component';
import { SliderRow } from '@/src/components/ui/slider-row.component';
import { MAX_DWELL, MIN_DWELL } from '@/src/schema/slideshow.schema';
import { updateSlideshow } from '@/src/store/slideshow.actions';
import type { SliderSpec } from '@/src/types/slider.type';
import { DWELL_UNITS, type Slideshow } from '@/src/types/slideshow.type';
import { TransitionFields } from './transition-fields.component';

const DWELL_SPEC: SliderSpec = {
  min: MIN_DWELL,
  max: MAX_DWELL,
  defaultValue: 8,
  unit: 'integer',
  isLogarithmic: true,
};
const BEAT_COUNTS = [1, 2, 4, 8, 16, 32, 64];

export function SlideshowTimingFields({ slideshow }: { slideshow: Slideshow }) {
  const { t } = useTranslation('slideshow');
  const { id, dwell, dwellUnit } = slideshow;
  return (
    <>
      <SectionHeader title={t('dwellSection')} isInset={false} />
      <Chips
        label={t('dwellUnit.label')}
        options={DWELL_UNITS.map(unit => ({
          value: unit,
          label: t(`dwellUnit.${unit}`),
        }))}
        value={dwellUnit}
        onChange={unit =>
          updateSlideshow(id, {
            dwellUnit: unit,
            dwell:
              unit === 'sec' || BEAT_COUNTS.includes(dwell)
                ? dwell
                : DWELL_SPEC.defaultValue,
          })
        }
      />
      {dwellUnit === 'sec' ? (
        <SliderRow
          label={t('dwell')}
          spec={DWELL_SPEC}
          value={dwell}
          formatValue={count => t('dwellValue.sec', { count })}
          onChange={value => updateSlideshow(id, { dwell: value })}
        />
      ) : (
        <Chips
          label={t('dwell')}
          options={BEAT_COUNTS.map(count => ({
            value: count,
            label: `${count}`,
            accessibilityLabel: t('dwellValue.beat', { count }),
          }))}
          value={dwell}
          onChange={value => updateSlideshow(id, { dwell: value })}
        />
      )}
      <SectionHeader title={t('transition.label')} isInset={false} />
      <TransitionFields
        transition={{
          type: slideshow.transition,
          durationSec: slideshow.transitionSec,
        }}
        onChange={({ type, durationSec }) =>
          updateSlideshow(id, { transition: type, transitionSec: durationSec })
        }
      />
    </>
  );
}
