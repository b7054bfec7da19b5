import { t } from 'i18next';
import type { IconName } from '@/src/components/ui/icon.component';
import type { Display } from '@/src/types/output.type';

export function getDisplayName({ name }: Display): string {
  return name ?? t('output:unnamedDisplay');
}

export function getDisplayDetails({ connection, nativeSize }: Display): string {
  const size = t('output:size', { ...nativeSize });
  return t(`output:connection.${connection}`, { size });
}

export function getDisplayIcon({ connection }: Display): IconName {
  return connection === 'wireless' ? 'cast' : 'projector';
}
