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
import { Button } from '@/src/components/ui/button.component';
import { Sheet } from '@/src/components/ui/sheet.component';
import { TextField } from '@/src/components/ui/text-field.component';
import {
  MAX_TEXT_LENGTH,
  textFormSchema,
} from '@/src/schema/playable-form.schema';
import type { PlayableConfigs } from '@/src/types/playable.type';
import type { PlayableSheetProps } from './playable-sheet.type';
import { TextPreview } from './text-preview.component';
import { TextStyleFields } from './text-style-fields.component';

type TextConfig = PlayableConfigs['text'];

function DraftPreview({ control }: { control: Control<TextConfig> }) {
  const { t } = useTranslation('playables');
  const [text, font, color] = useWatch({
    control,
    name: ['text', 'font', 'color'],
  });
  const shownText = text.trim().slice(0, MAX_TEXT_LENGTH);
  return (
    <TextPreview
      text={shownText || t('text.placeholder')}
      font={font}
      color={color}
    />
  );
}

/** Nothing reaches the output before the submit, so the audience sees no typing. */
export function TextSheet({
  isOpen,
  config,
  submitLabel,
  onSubmit,
  onClose,
}: PlayableSheetProps<TextConfig>) {
  const { t } = useTranslation('playables');
  const form = useForm({
    resolver: zodResolver(textFormSchema),
    values: config,
  });
  const { control, handleSubmit } = form;
  const submitForm = handleSubmit(values => onSubmit(values));
  if (!isOpen) {
    return null;
  }

  return (
    <Sheet
      title={t('text.title')}
      footer={<Button label={submitLabel} onPress={submitForm} />}
      onClose={onClose}
    >
      <View className="flex-row items-start gap-3">
        <Controller
          control={control}
          name="text"
          render={({ field, fieldState }) => {
            const counts = { length: field.value.length, max: MAX_TEXT_LENGTH };
            const errorKey =
              fieldState.error?.type === 'too_big'
                ? 'text.tooLongError'
                : 'text.emptyError';
            return (
              <TextField
                label={t('text.label')}
                placeholder={t('text.placeholder')}
                multiline
                value={field.value}
                hint={t('text.length', counts)}
                error={fieldState.error && t(errorKey, counts)}
                onChangeText={field.onChange}
                className="flex-1"
              />
            );
          }}
        />
        <DraftPreview control={control} />
      </View>
      <FormProvider {...form}>
        <TextStyleFields />
      </FormProvider>
    </Sheet>
  );
}
