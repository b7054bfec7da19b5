import type { ControlChange } from '@/src/types/midi.type';

const JOURNAL_HEADER_LENGTH = 3;
const HAS_SYSTEM_JOURNAL = 0x40;
const HAS_CHANNEL_JOURNALS = 0x20;
const CHANNEL_HEADER_LENGTH = 3;
const HAS_CHAPTER_P = 0x80;
const HAS_CHAPTER_C = 0x40;
const CHAPTER_P_LENGTH = 3;
/** Marks a controller log that holds a toggle or message count in place of a value. */
const IS_ALTERNATIVE_LOG = 0x80;

/** System and channel journals hold their length in the low 10 bits of their first two bytes. */
function readSectionLength(journal: Uint8Array, offset: number): number {
  return ((journal[offset] & 0x03) << 8) | journal[offset + 1];
}

function readChapterC(channelJournal: Uint8Array): ControlChange[] {
  const chapterFlags = channelJournal[2];
  if (!(chapterFlags & HAS_CHAPTER_C)) {
    return [];
  }
  const midiChannel = ((channelJournal[0] >> 3) & 0x0f) + 1;
  const chapter = channelJournal.subarray(
    CHANNEL_HEADER_LENGTH +
      (chapterFlags & HAS_CHAPTER_P ? CHAPTER_P_LENGTH : 0),
  );
  const logCount = (chapter[0] & 0x7f) + 1;
  const endOffset = Math.min(chapter.length, 1 + logCount * 2);
  const messages: ControlChange[] = [];
  for (let offset = 1; offset + 2 <= endOffset; offset += 2) {
    const value = chapter[offset + 1];
    if (!(value & IS_ALTERNATIVE_LOG)) {
      const cc = chapter[offset] & 0x7f;
      messages.push({ kind: 'controlChange', midiChannel, cc, value });
    }
  }
  return messages;
}

/**
 * Reads the latest controller values from a recovery journal (RFC 6295, section 5
 * and appendix A.3). Notes are not recovered, because a late trigger is a wrong one.
 */
export function readJournalControls(journal: Uint8Array): ControlChange[] {
  const flags = journal[0];
  if (!(flags & HAS_CHANNEL_JOURNALS)) {
    return [];
  }
  let offset = JOURNAL_HEADER_LENGTH;
  if (flags & HAS_SYSTEM_JOURNAL) {
    offset += readSectionLength(journal, offset);
  }
  const channelCount = (flags & 0x0f) + 1;
  const messages: ControlChange[] = [];
  for (let index = 0; index < channelCount; index++) {
    const length = readSectionLength(journal, offset);
    messages.push(...readChapterC(journal.subarray(offset, offset + length)));
    offset += length;
  }
  return messages;
}
