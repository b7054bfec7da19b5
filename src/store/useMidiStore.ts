import { z } from 'zod';
import { create } from 'zustand';
import { buildActionKey } from '@/src/libs/midi/note-action';
import { isSamePeer } from '@/src/libs/rtp-midi/peer';
import { definePersistence } from '@/src/libs/storage/persistence';
import { midiPeerSchema, noteBindingSchema } from '@/src/schema/midi.schema';
import type { MidiPeer, NoteBinding, NoteOn } from '@/src/types/midi.type';
import type { NoteAction } from '@/src/types/note-action.type';

interface MidiState {
  /** A note has at most one action, and an action at most one note. */
  noteBindings: NoteBinding[];
  isNetworkMidiOn: boolean;
  acceptedPeers: MidiPeer[];
}

export const useMidiStore = create<MidiState>(() => ({
  noteBindings: [],
  isNetworkMidiOn: false,
  acceptedPeers: [],
}));

export function findBindingByAction(
  state: MidiState,
  action: NoteAction,
): NoteBinding | undefined {
  const actionKey = buildActionKey(action);
  return state.noteBindings.find(
    binding => buildActionKey(binding.action) === actionKey,
  );
}

export function findBindingByNote(
  state: MidiState,
  { midiChannel, note }: NoteOn,
): NoteBinding | undefined {
  return state.noteBindings.find(
    binding => binding.midiChannel === midiChannel && binding.note === note,
  );
}

/** Replaces the action's previous note and the note's previous action. */
export function bindNote(action: NoteAction, noteOn: NoteOn): void {
  useMidiStore.setState(state => {
    const replacedBindings = [
      findBindingByAction(state, action),
      findBindingByNote(state, noteOn),
    ];
    return {
      noteBindings: [
        ...state.noteBindings.filter(
          binding => !replacedBindings.includes(binding),
        ),
        { midiChannel: noteOn.midiChannel, note: noteOn.note, action },
      ],
    };
  });
}

export function unbindNote(action: NoteAction): void {
  useMidiStore.setState(state => {
    const binding = findBindingByAction(state, action);
    return {
      noteBindings: state.noteBindings.filter(other => other !== binding),
    };
  });
}

export function setNetworkMidiOn(isNetworkMidiOn: boolean): void {
  useMidiStore.setState({ isNetworkMidiOn });
}

export function isPeerAccepted(state: MidiState, peer: MidiPeer): boolean {
  return state.acceptedPeers.some(accepted => isSamePeer(accepted, peer));
}

export function setPeerAccepted(peer: MidiPeer, isAccepted: boolean): void {
  useMidiStore.setState(state => {
    const others = state.acceptedPeers.filter(
      accepted => !isSamePeer(accepted, peer),
    );
    return { acceptedPeers: isAccepted ? [...others, peer] : others };
  });
}

export const midiPersistence = definePersistence(useMidiStore, {
  key: 'midi',
  serialize: state => ({ ...state }),
  restore: reader => ({
    noteBindings: reader.readList('noteBindings', noteBindingSchema),
    isNetworkMidiOn: reader.readValue('isNetworkMidiOn', z.boolean()) ?? false,
    acceptedPeers: reader.readList('acceptedPeers', midiPeerSchema),
  }),
});
