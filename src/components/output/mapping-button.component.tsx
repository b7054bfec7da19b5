import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '@/src/components/ui/round-button.component';

export function MappingButton() {
  const { t } = useTranslation('output');
  const navigation = useNavigation();
  return (
    <RoundButton
      icon="vector-square"
      label={t('title')}
      onPress={() => navigation.navigate('Output')}
    />
  );
}
