import { z } from 'zod';
import type { MidiPeer, NoteBinding } from '@/src/types/midi.type';
import { midiChannelSchema, midiDataByteSchema } from './slider.schema';

const noteActionSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('tapTempo') }),
  z.object({ kind: z.literal('blackout') }),
  z.object({ kind: z.literal('muteChannel'), channelId: z.string() }),
  z.object({ kind: z.literal('bypassEffect'), effectId: z.string() }),
  z.object({ kind: z.literal('loadLauncherItem'), itemId: z.string() }),
]);

export const noteBindingSchema: z.ZodType<NoteBinding> = z.object({
  midiChannel: midiChannelSchema,
  note: midiDataByteSchema,
  action: noteActionSchema,
});

export const midiPeerSchema: z.ZodType<MidiPeer> = z.object({
  name: z.string(),
  address: z.string(),
});
