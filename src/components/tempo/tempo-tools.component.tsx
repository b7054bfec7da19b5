import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { NoteLearnRow } from '@/src/components/midi/note-learn-row.component';
import { ListRow } from '@/src/components/ui/list-row.component';
import { SectionHeader } from '@/src/components/ui/section-header.component';
import { selectTempoStatus, useTempoStore } from '@/src/store/useTempoStore';
import { BPM_SOURCE_ICONS } from './source-icons';
import { TempoButtons } from './tempo-buttons.component';

export function TempoTools() {
  const { t } = useTranslation('tempo');
  const navigation = useNavigation();
  const bpmSource = useTempoStore(state => state.bpmSource);
  const status = useTempoStore(selectTempoStatus);
  return (
    <>
      <SectionHeader title={t('title')} isInset={false} />
      <TempoButtons />
      <ListRow
        hasChevron
        isInset={false}
        icon={BPM_SOURCE_ICONS[bpmSource]}
        title={t('autoBpm')}
        subtitle={
          bpmSource === 'manual'
            ? t('source.manual.title')
            : t(`status.${status}`)
        }
        onPress={() => navigation.navigate('AutoBpm')}
      />
      <NoteLearnRow action={{ kind: 'tapTempo' }} title={t('tools.tapNote')} />
    </>
  );
}
