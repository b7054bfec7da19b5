import { useTranslation } from 'react-i18next';
import { IconButton } from '@/src/components/ui/icon-button.component';
import { ListRow } from '@/src/components/ui/list-row.component';
import { SectionHeader } from '@/src/components/ui/section-header.component';
import { listControlBindings } from '@/src/store/control-bindings';
import { useChannelStore } from '@/src/store/useChannelStore';
import { useDmxStore } from '@/src/store/useDmxStore';
import { useMasterStore } from '@/src/store/useMasterStore';

export function ControlBindingList() {
  const { t } = useTranslation('midi');
  const bindings = listControlBindings(
    useMasterStore(state => state.masterOpacity),
    useChannelStore(state => state.channels),
    useDmxStore(state => state.fixtures),
  );
  return (
    <>
      <SectionHeader title={t('bindings.controlsTitle')} />
      {bindings.map(({ key, title, modulation, clearBinding }) => (
        <ListRow
          key={key}
          icon="knob"
          title={title}
          subtitle={t('control', { ...modulation })}
          right={
            <IconButton
              icon="close-circle-outline"
              label={t('bindings.clearControl', { title })}
              onPress={clearBinding}
            />
          }
        />
      ))}
      {bindings.length === 0 && (
        <ListRow
          icon="knob"
          title={t('bindings.noControls')}
          subtitle={t('bindings.controlsHint')}
        />
      )}
    </>
  );
}
