import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/src/components/ui/list-row.component';
import { useTempoStore } from '@/src/store/useTempoStore';

export function AutoBpmSettingsRow() {
  const { t } = useTranslation('tempo');
  const navigation = useNavigation();
  const bpmSource = useTempoStore(state => state.bpmSource);
  return (
    <ListRow
      hasChevron
      icon="metronome"
      title={t('autoBpm')}
      subtitle={t(`source.${bpmSource}.title`)}
      onPress={() => navigation.navigate('AutoBpm')}
    />
  );
}
