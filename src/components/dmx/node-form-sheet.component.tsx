import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/ui/button.component';
import { Sheet } from '@/src/components/ui/sheet.component';
import { TextField } from '@/src/components/ui/text-field.component';
import { createNodeFormSchema } from '@/src/schema/dmx-node.schema';
import { addNode } from '@/src/store/dmx.actions';
import { useDmxStore } from '@/src/store/useDmxStore';

export function NodeFormSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('dmx');
  const nodeAddresses = useDmxStore(state => state.nodeAddresses);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createNodeFormSchema(nodeAddresses)),
    defaultValues: { address: '' },
  });
  const submitForm = handleSubmit(({ address }) => {
    addNode(address);
    onClose();
  });

  return (
    <Sheet title={t('nodes.add')} isCompact onClose={onClose}>
      <Controller
        control={control}
        name="address"
        render={({ field, fieldState }) => (
          <TextField
            label={t('nodes.address')}
            hint={t('nodes.addressHint')}
            value={field.value}
            error={fieldState.error?.message}
            inputMode="decimal"
            returnKeyType="done"
            autoFocus
            onChangeText={field.onChange}
            onSubmitEditing={() => submitForm()}
          />
        )}
      />
      <Button label={t('nodes.use')} onPress={submitForm} className="mt-4" />
    </Sheet>
  );
}
