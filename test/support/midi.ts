import type { Page } from '@playwright/test';

/** Sends `bytes` from the preview's fake controller. */
export function sendMidi(page: Page, bytes: number[]): Promise<void> {
  return page.evaluate(data => window.preview.midi.sendBytes(data), bytes);
}

/** Opens the modulation sheet of the slider named `label`, and selects its MIDI source. */
export async function openMidiSource(page: Page, label: string): Promise<void> {
  await page.getByRole('button', { name: `Modulate ${label}` }).tap();
  await page.getByRole('radio', { name: 'MIDI', exact: true }).tap();
}
