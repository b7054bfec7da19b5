import { nanoid } from 'nanoid/non-secure';

/** A record id. It is not a secret. */
export function createId(): string {
  return nanoid(12);
}
