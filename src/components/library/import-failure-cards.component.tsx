import { useTranslation } from 'react-i18next';
import { StatusCard } from '@/src/components/ui/status-card.component';
import type { ImportFailure } from '@/src/hooks/useDocumentImport';

interface ImportFailureCardsProps {
  failures: ImportFailure[];
  className: string;
}

export function ImportFailureCards({
  failures,
  className,
}: ImportFailureCardsProps) {
  const { t } = useTranslation('library');
  return failures.map(({ fileName, cause }, failureIndex) => (
    <StatusCard
      key={failureIndex}
      icon="file-alert-outline"
      title={t('files.importFailed', { name: fileName })}
      hint={t(`errors.${cause}`)}
      className={className}
    />
  ));
}
