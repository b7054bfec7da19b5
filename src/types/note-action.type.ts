/** What a learned MIDI note does. */
export type NoteAction =
  | { kind: 'tapTempo' }
  | { kind: 'blackout' }
  | { kind: 'muteChannel'; channelId: string }
  | { kind: 'bypassEffect'; effectId: string }
  | { kind: 'loadLauncherItem'; itemId: string };
