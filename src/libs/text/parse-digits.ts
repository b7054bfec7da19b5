/** Returns NaN for any text other than a whole number. */
export function parseDigits(text: string): number {
  return /^\d+$/.test(text.trim()) ? Number(text) : NaN;
}
