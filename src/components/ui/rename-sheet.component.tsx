import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from './button.component';
import { Sheet } from './sheet.component';
import { TextField } from './text-field.component';

const MAX_NAME_LENGTH = 80;
const renameSchema = z.object({
  name: z.string().trim().min(1).max(MAX_NAME_LENGTH),
});

interface RenameSheetProps {
  name: string;
  /** Receives the trimmed name. */
  onRename: (name: string) => void;
  /** Also called after `onRename`. */
  onClose: () => void;
}

export function RenameSheet({ name, onRename, onClose }: RenameSheetProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(renameSchema),
    defaultValues: { name },
  });
  const submitForm = handleSubmit(values => {
    onRename(values.name);
    onClose();
  });
  return (
    <Sheet title={t('rename')} isCompact onClose={onClose}>
      <Controller
        control={control}
        name="name"
        render={({ field, fieldState }) => (
          <TextField
            label={t('name')}
            value={field.value}
            error={
              fieldState.error && t('nameError', { count: MAX_NAME_LENGTH })
            }
            autoFocus
            selectTextOnFocus
            returnKeyType="done"
            onChangeText={field.onChange}
            onSubmitEditing={() => submitForm()}
          />
        )}
      />
      <Button label={t('save')} onPress={submitForm} className="mt-4" />
    </Sheet>
  );
}
