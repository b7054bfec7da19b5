import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '@/src/components/ui/list-row.component';
import { chooseDisplay, useOutputStore } from '@/src/store/useOutputStore';
import {
  getDisplayDetails,
  getDisplayIcon,
  getDisplayName,
} from './display-labels';

export function DisplayList() {
  const { t } = useTranslation('output');
  const displays = useOutputStore(state => state.displays);
  const activeDisplay = useOutputStore(state => state.activeDisplay);
  return (
    <View role="radiogroup" aria-label={t('outputs')}>
      {displays.map(display => (
        <ListRow
          key={display.outputId}
          icon={getDisplayIcon(display)}
          title={getDisplayName(display)}
          subtitle={getDisplayDetails(display)}
          isChecked={display === activeDisplay}
          onPress={() => chooseDisplay(display)}
        />
      ))}
    </View>
  );
}
