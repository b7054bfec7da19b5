import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { AnimatableSlider } from '@/src/components/modulation/animatable-slider.component';
import { Chips } from '@/src/components/ui/chips.component';
import { IconButton } from '@/src/components/ui/icon-button.component';
import { SectionHeader } from '@/src/components/ui/section-header.component';
import { Sheet } from '@/src/components/ui/sheet.component';
import { LEVEL_SPEC } from '@/src/libs/dmx/fixture';
import { buildSliderKey } from '@/src/libs/slider/slider-ref';
import {
  deleteFixture,
  updateFixture,
  updateFixtureSlider,
} from '@/src/store/dmx.actions';
import {
  COLOR_SOURCES,
  type Fixture,
  type FixtureSliderName,
} from '@/src/types/fixture.type';
import { FixtureFormSheet } from './fixture-form-sheet.component';
import { SampleLineControls } from './sample-line-controls.component';
import { SamplePreview } from './sample-preview.component';

const COLOR_SLIDER_NAMES = ['red', 'green', 'blue'] as const;

interface FixtureSheetProps {
  fixture: Fixture;
  otherFixtures: Fixture[];
  onClose: () => void;
}

/** The live controls of one fixture. Each change applies at once. */
export function FixtureSheet({
  fixture,
  otherFixtures,
  onClose,
}: FixtureSheetProps) {
  const { t } = useTranslation('dmx');
  const [isFormOpen, setIsFormOpen] = useState(false);
  const { id, type, colorSource } = fixture;

  function renderSlider(name: FixtureSliderName) {
    return (
      <AnimatableSlider
        key={name}
        sliderKey={buildSliderKey(id, name)}
        label={t(`sliders.${name}`)}
        spec={LEVEL_SPEC}
        slider={fixture.sliders[name]}
        onChange={patch => updateFixtureSlider(id, name, patch)}
      />
    );
  }

  return (
    <>
      <Sheet
        title={fixture.name}
        onClose={onClose}
        headerRight={
          <>
            <IconButton
              icon="trash-can-outline"
              label={t('fixtures.delete')}
              onPress={() => {
                onClose();
                deleteFixture(id);
              }}
            />
            <IconButton
              icon="pencil-outline"
              label={t('fixtures.edit')}
              onPress={() => setIsFormOpen(true)}
            />
          </>
        }
      >
        <SamplePreview fixture={fixture} />
        {renderSlider('intensity')}
        <SectionHeader title={t('color.title')} isInset={false} />
        <Chips
          label={t('color.source')}
          options={COLOR_SOURCES.map(value => ({
            value,
            label: t(`color.${value}`),
          }))}
          value={colorSource}
          onChange={value => updateFixture(id, { colorSource: value })}
        />
        {colorSource === 'sliders' ? (
          COLOR_SLIDER_NAMES.map(renderSlider)
        ) : (
          <Text className="py-2 text-[13px] leading-[18px] text-typography-muted">
            {t(type === 'par' ? 'color.parHint' : 'color.barHint')}
          </Text>
        )}
        {colorSource === 'output' && type === 'ledBar' && (
          <SampleLineControls
            line={fixture.sampleLine}
            onChange={sampleLine => updateFixture(id, { sampleLine })}
          />
        )}
      </Sheet>
      {isFormOpen && (
        <FixtureFormSheet
          title={t('fixtures.edit')}
          initialPatch={fixture}
          otherFixtures={otherFixtures}
          onSave={patch => updateFixture(id, patch)}
          onClose={() => setIsFormOpen(false)}
        />
      )}
    </>
  );
}
