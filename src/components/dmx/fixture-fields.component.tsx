import { Controller, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { Chips } from '@/src/components/ui/chips.component';
import { TextField } from '@/src/components/ui/text-field.component';
import {
  computeLayoutChannelCount,
  DEFAULT_BAR_SEGMENT_COUNT,
} from '@/src/libs/dmx/fixture';
import { parseDigits } from '@/src/libs/text/parse-digits';
import type { FixtureFormValues } from '@/src/schema/fixture.schema';
import {
  FIXTURE_LAYOUTS,
  FIXTURE_TYPES,
  type FixturePatch,
} from '@/src/types/fixture.type';

type FixtureForm = UseFormReturn<FixtureFormValues, unknown, FixturePatch>;
type LayoutValues = Pick<FixtureFormValues, 'type' | 'layout' | 'segmentCount'>;

interface FixtureFieldProps {
  form: FixtureForm;
  name: 'name' | 'universe' | 'startAddress' | 'segmentCount' | 'channelCount';
  onChangeText: (text: string) => void;
}

function FixtureField({ form, name, onChangeText }: FixtureFieldProps) {
  const { t } = useTranslation('dmx');
  return (
    <Controller
      control={form.control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          label={t(`form.${name}`)}
          value={field.value}
          error={fieldState.error?.message}
          inputMode={name === 'name' ? 'text' : 'numeric'}
          returnKeyType="done"
          selectTextOnFocus
          onChangeText={onChangeText}
          className="flex-1"
        />
      )}
    />
  );
}

function GroupLabel({ text }: { text: string }) {
  return (
    <Text className="text-[13px] font-semibold text-typography-muted">
      {text}
    </Text>
  );
}

export function FixtureFields({ form }: { form: FixtureForm }) {
  const { t } = useTranslation('dmx');
  const [type, layout] = useWatch({
    control: form.control,
    name: ['type', 'layout'],
  });

  /** Revalidates every field, because one field's error can depend on the others. */
  function changeValues(changes: Partial<FixtureFormValues>) {
    for (const [name, value] of Object.entries(changes)) {
      form.setValue(name as keyof FixtureFormValues, value, {
        shouldDirty: true,
      });
    }
    if (form.formState.isSubmitted) {
      form.trigger();
    }
  }

  /** Also sets the channel count to what the new layout needs. */
  function changeLayout(changes: Partial<LayoutValues>) {
    const values = { ...form.getValues(), ...changes };
    const segmentCount = parseDigits(values.segmentCount) || 1;
    const channelCount = computeLayoutChannelCount(values.layout, segmentCount);
    changeValues({ ...changes, channelCount: String(channelCount) });
  }

  function changeType(nextType: FixtureFormValues['type']) {
    if (nextType !== type) {
      const segmentCount = nextType === 'par' ? 1 : DEFAULT_BAR_SEGMENT_COUNT;
      changeLayout({ type: nextType, segmentCount: String(segmentCount) });
    }
  }

  function renderField(name: FixtureFieldProps['name'], change = changeValues) {
    return (
      <FixtureField
        form={form}
        name={name}
        onChangeText={text => change({ [name]: text })}
      />
    );
  }

  return (
    <View className="gap-3">
      <View className="flex-row">{renderField('name')}</View>
      <View className="gap-0.5">
        <GroupLabel text={t('form.type')} />
        <Chips
          label={t('form.type')}
          options={FIXTURE_TYPES.map(value => ({
            value,
            label: t(`types.${value}`),
          }))}
          value={type}
          onChange={changeType}
        />
      </View>
      <View className="gap-0.5">
        <GroupLabel text={t('form.layout')} />
        <Chips
          label={t('form.layout')}
          options={FIXTURE_LAYOUTS.map(value => ({
            value,
            label: t(`layouts.${value}`),
          }))}
          value={layout}
          onChange={value => changeLayout({ layout: value })}
        />
      </View>
      <View className="flex-row gap-3">
        {type === 'ledBar' && renderField('segmentCount', changeLayout)}
        {renderField('channelCount')}
      </View>
      <View className="flex-row gap-3">
        {renderField('universe')}
        {renderField('startAddress')}
      </View>
    </View>
  );
}
