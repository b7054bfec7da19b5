import { zodResolver } from '@hookform/resolvers/zod';
import {
  Controller,
  FormProvider,
  useForm,
  useWatch,
  type Control,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { z } from 'zod';
import { Button } from '@/src/components/ui/button.component';
import { Chips } from '@/src/components/ui/chips.component';
import { SectionHeader } from '@/src/components/ui/section-header.component';
import { Sheet } from '@/src/components/ui/sheet.component';
import { TextField } from '@/src/components/ui/text-field.component';
import { formatCountdown } from '@/src/libs/playable/countdown';
import {
  countdownFormSchema,
  MAX_COUNTDOWN_MINUTES,
} from '@/src/schema/playable-form.schema';
import {
  COUNTDOWN_END_ACTIONS,
  type PlayableConfigs,
} from '@/src/types/playable.type';
import type { PlayableSheetProps } from './playable-sheet.type';
import { TextPreview } from './text-preview.component';
import { TextStyleFields } from './text-style-fields.component';

type CountdownConfig = PlayableConfigs['countdown'];
type FormValues = z.input<typeof countdownFormSchema>;
type FormControl = Control<FormValues, unknown, CountdownConfig>;

function DraftPreview({ control }: { control: FormControl }) {
  const values = useWatch({ control, compute: draft => draft });
  const durationSec =
    countdownFormSchema.safeParse(values).data?.durationSec ?? 0;
  return (
    <TextPreview
      text={formatCountdown(durationSec, durationSec)}
      font={values.font}
      color={values.color}
    />
  );
}

interface DurationFieldProps {
  control: FormControl;
  name: 'minutes' | 'seconds';
}

function DurationField({ control, name }: DurationFieldProps) {
  const { t } = useTranslation('playables');
  return (
    <Controller
      control={control}
      name={name}
      rules={{ deps: ['minutes', 'seconds'] }}
      render={({ field, fieldState: { error } }) => (
        <TextField
          label={t(`countdown.${name}`)}
          inputMode="numeric"
          placeholder="0"
          selectTextOnFocus
          value={field.value}
          error={
            error &&
            (error.type === 'custom'
              ? t('countdown.zeroError')
              : t(`countdown.${name}Error`, { max: MAX_COUNTDOWN_MINUTES }))
          }
          onChangeText={field.onChange}
          className="flex-1"
        />
      )}
    />
  );
}

export function CountdownSheet({
  isOpen,
  config: { durationSec, ...otherValues },
  submitLabel,
  onSubmit,
  onClose,
}: PlayableSheetProps<CountdownConfig>) {
  const { t } = useTranslation('playables');
  const form = useForm({
    resolver: zodResolver(countdownFormSchema),
    values: {
      minutes: String(Math.floor(durationSec / 60)),
      seconds: String(durationSec % 60),
      ...otherValues,
    },
  });
  const { control, handleSubmit } = form;
  const submitForm = handleSubmit(values => onSubmit(values));
  if (!isOpen) {
    return null;
  }

  return (
    <Sheet
      title={t('countdown.title')}
      footer={<Button label={submitLabel} onPress={submitForm} />}
      onClose={onClose}
    >
      <View className="flex-row items-start gap-3">
        <DurationField control={control} name="minutes" />
        <DurationField control={control} name="seconds" />
        <DraftPreview control={control} />
      </View>
      <SectionHeader title={t('countdown.endAction')} isInset={false} />
      <Controller
        control={control}
        name="endAction"
        render={({ field }) => (
          <Chips
            label={t('countdown.endAction')}
            options={COUNTDOWN_END_ACTIONS.map(value => ({
              value,
              label: t(`countdown.endActions.${value}`),
            }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormProvider {...form}>
        <TextStyleFields />
      </FormProvider>
    </Sheet>
  );
}
