import type { SecureRandom } from '@/src/types/stream.type';

const ACCESS_CODE_LENGTH = 8;
export const ACCESS_CODE_PATTERN = /^\d{8}$/;

export function generateAccessCode(random: SecureRandom): string {
  return String(random.generateInteger(10 ** ACCESS_CODE_LENGTH)).padStart(
    ACCESS_CODE_LENGTH,
    '0',
  );
}

/** Two groups of four digits, for reading aloud. */
export function formatAccessCode(accessCode: string): string {
  return `${accessCode.slice(0, 4)} ${accessCode.slice(4)}`;
}

/** Removes the separators that a person may type. */
export function normalizeAccessCode(text: string): string {
  return text.replace(/[\s-]/g, '');
}

/** The duration does not depend on how many digits of `guess` are right. */
export function matchesAccessCode(guess: string, accessCode: string): boolean {
  let difference = guess.length ^ accessCode.length;
  for (let index = 0; index < accessCode.length; index++) {
    difference |= guess.charCodeAt(index) ^ accessCode.charCodeAt(index);
  }
  return difference === 0;
}
