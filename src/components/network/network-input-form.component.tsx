import { Controller, type FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LocalNetworkCard } from './local-network-card.component';
import { Button } from '@/src/components/ui/button.component';
import { ListRow } from '@/src/components/ui/list-row.component';
import { StatusCard } from '@/src/components/ui/status-card.component';
import { TextField } from '@/src/components/ui/text-field.component';
import { useNetworkInputForm } from '@/src/hooks/useNetworkInputForm';
import { formatEndpoint } from '@/src/libs/stream/sender-address';
import type { NetworkFormError } from '@/src/schema/network-input-form.schema';
import { useNetworkStore } from '@/src/store/useNetworkStore';
import type { PlayableConfigs } from '@/src/types/playable.type';
import { PeerSearchRow } from './peer-search-row.component';

const MAX_ADDRESS_LENGTH = 320;
const MAX_CODE_LENGTH = 12;

interface NetworkInputFormProps {
  config?: PlayableConfigs['network'];
  onSubmit: (config: PlayableConfigs['network']) => void;
}

export function NetworkInputForm({ config, onSubmit }: NetworkInputFormProps) {
  const { t } = useTranslation('network');
  const peers = useNetworkStore(state => state.peers);
  const {
    form,
    failure,
    changeAddress,
    selectPeer,
    submitForm,
    submitUnchecked,
  } = useNetworkInputForm(config, onSubmit);
  const address = form.watch('address');

  function translateError(error?: FieldError): string | undefined {
    return error && t(`form.errors.${error.message as NetworkFormError}`);
  }

  return (
    <View className="gap-3">
      <LocalNetworkCard />
      {peers.length === 0 ? (
        <PeerSearchRow isInset={false} />
      ) : (
        <View role="radiogroup" aria-label={t('peers.title')}>
          {peers.map(peer => (
            <ListRow
              key={`${peer.peerId} ${formatEndpoint(peer)}`}
              icon="tablet-cellphone"
              title={peer.name}
              subtitle={formatEndpoint(peer)}
              isInset={false}
              isChecked={address === formatEndpoint(peer)}
              onPress={() => selectPeer(peer)}
            />
          ))}
        </View>
      )}
      <TextField
        label={t('form.address')}
        placeholder={t('form.addressPlaceholder')}
        value={address}
        onChangeText={changeAddress}
        error={translateError(form.formState.errors.address)}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_ADDRESS_LENGTH}
      />
      <Controller
        control={form.control}
        name="accessCode"
        render={({ field, fieldState }) => (
          <TextField
            label={t('form.code')}
            placeholder={t('form.codePlaceholder')}
            hint={t('form.codeHint')}
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={() => submitForm()}
            error={translateError(fieldState.error)}
            inputMode="numeric"
            returnKeyType="done"
            autoComplete="off"
            maxLength={MAX_CODE_LENGTH}
          />
        )}
      />
      {failure && (
        <StatusCard
          icon="lan-disconnect"
          title={t(`form.${failure}.title`)}
          hint={t(`form.${failure}.hint`)}
        >
          <Button
            variant="outline"
            label={t('form.addAnyway')}
            onPress={submitUnchecked}
          />
        </StatusCard>
      )}
      <Button
        label={t('form.connect')}
        isBusy={form.formState.isSubmitting}
        onPress={submitForm}
      />
    </View>
  );
}
