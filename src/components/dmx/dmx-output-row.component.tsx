import { useTranslation } from 'react-i18next';
import { ListRow } from '@/src/components/ui/list-row.component';
import { listUniverses } from '@/src/libs/dmx/fixture';
import { setDmxOutputOn } from '@/src/store/dmx.actions';
import { useDmxStatusStore } from '@/src/store/useDmxStatusStore';
import { useDmxStore } from '@/src/store/useDmxStore';

export function DmxOutputRow() {
  const { t } = useTranslation('dmx');
  const { isOutputOn, nodeAddresses, fixtures } = useDmxStore();
  const isPortBusy = useDmxStatusStore(state => state.isPortBusy);

  function getSubtitle() {
    if (!isOutputOn) {
      return t('output.off');
    }
    if (isPortBusy) {
      return t('output.portBusy');
    }
    return nodeAddresses.length === 0
      ? t('output.noNodes')
      : t('output.sending', { count: listUniverses(fixtures).length });
  }

  return (
    <ListRow
      icon="power"
      tone={isPortBusy ? 'warning' : 'primary'}
      title={t('output.title')}
      subtitle={getSubtitle()}
      toggle={{ value: isOutputOn, onChange: setDmxOutputOn }}
    />
  );
}
