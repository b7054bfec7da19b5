import { useTranslation } from 'react-i18next';
import { useServices } from './useServices';

/** The action of a card or notice that explains a denied permission. */
export function useOpenSettingsAction() {
  const { t } = useTranslation();
  const { permissions } = useServices();
  return {
    label: t('openSettings'),
    onPress: () => permissions.openSystemSettings(),
  };
}
