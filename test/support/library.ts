import type { Page } from '@playwright/test';

export interface PickedFile {
  name: string;
  buffer: Buffer;
}

/** Taps `buttonName` and answers the document picker that it opens. */
export async function pickFiles(
  page: Page,
  buttonName: string,
  files: PickedFile[],
): Promise<void> {
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).tap();
  const chooser = await chooserPromise;
  await chooser.setFiles(
    files.map(file => ({ ...file, mimeType: 'application/octet-stream' })),
  );
}
