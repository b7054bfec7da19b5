import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/ui/button.component';
import { Sheet } from '@/src/components/ui/sheet.component';
import { TextField } from '@/src/components/ui/text-field.component';
import { useServices } from '@/src/hooks/useServices';
import { MAX_BPM, MIN_BPM } from '@/src/libs/tempo/beat-clock';
import { bpmFormSchema } from '@/src/schema/tempo.schema';
import { enterBpm } from '@/src/store/tempo.actions';
import { selectBpmText, useTempoStore } from '@/src/store/useTempoStore';

const BPM_RANGE = { min: MIN_BPM, max: MAX_BPM };

export function BpmEntrySheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('tempo');
  const { clock } = useServices();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(bpmFormSchema),
    defaultValues: { bpm: selectBpmText(useTempoStore.getState()) },
  });
  const submitForm = handleSubmit(({ bpm }) => {
    enterBpm(bpm, clock.getTimeMs());
    onClose();
  });
  return (
    <Sheet title={t('entry.title')} isCompact onClose={onClose}>
      <Controller
        control={control}
        name="bpm"
        render={({ field, fieldState }) => (
          <TextField
            label={t('entry.label')}
            hint={t('entry.hint', BPM_RANGE)}
            error={fieldState.error && t('entry.error', BPM_RANGE)}
            value={field.value}
            inputMode="decimal"
            maxLength={7}
            autoFocus
            selectTextOnFocus
            returnKeyType="done"
            onChangeText={field.onChange}
            onSubmitEditing={() => submitForm()}
          />
        )}
      />
      <Button label={t('entry.submit')} onPress={submitForm} className="mt-4" />
    </Sheet>
  );
}
