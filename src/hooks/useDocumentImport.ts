import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  importDocument,
  type ImportFailureCause,
} from '@/src/libs/library/import-document';
import type { MediaDescription } from '@/src/libs/library/media-description';
import { showNotice } from '@/src/store/useNoticeStore';
import { useServices } from './useServices';

export interface ImportFailure {
  fileName: string;
  cause: ImportFailureCause;
}

/** Picks files and copies them into app storage. One unreadable file does not stop the others. */
export function useDocumentImport(
  selection: 'single' | 'multiple',
  onImported: (media: MediaDescription) => void,
) {
  const { t } = useTranslation('library');
  const services = useServices();
  const [isImporting, setIsImporting] = useState(false);
  const [failures, setFailures] = useState<ImportFailure[]>([]);

  async function importDocuments(): Promise<void> {
    setIsImporting(true);
    setFailures([]);
    try {
      const documents = await services.documentPicker.pickDocuments(selection);
      for (const document of documents) {
        const result = await importDocument(
          services,
          document,
          t('kinds.other'),
        );
        if (result.isImported) {
          onImported(result.media);
        } else {
          const failure = { fileName: document.name, cause: result.cause };
          setFailures(earlierFailures => [...earlierFailures, failure]);
        }
      }
    } catch {
      showNotice({ tone: 'error', message: t('files.pickerFailed') });
    } finally {
      setIsImporting(false);
    }
  }

  return { importDocuments, isImporting, failures };
}
