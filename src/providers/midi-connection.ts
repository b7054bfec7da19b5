import { buildControlKey } from '@/src/libs/slider/slider-ref';
import { toggleMute } from '@/src/store/channel.actions';
import { toggleEffectBypass } from '@/src/store/effect.actions';
import { loadLauncherItem } from '@/src/store/launcher.actions';
import { reportMidiClock, tapTempo } from '@/src/store/tempo.actions';
import { toggleBlackout } from '@/src/store/useMasterStore';
import { completeLearn } from '@/src/store/useMidiLearnStore';
import {
  useMidiStatusStore,
  type DeviceActivity,
} from '@/src/store/useMidiStatusStore';
import { findBindingByNote, useMidiStore } from '@/src/store/useMidiStore';
import type { Unsubscribe } from '@/src/types/common.type';
import type { Engine } from '@/src/types/engine.type';
import type { Midi, MidiMessage } from '@/src/types/midi.type';
import type { NoteAction } from '@/src/types/note-action.type';
import type { Clock } from '@/src/types/platform.type';

export const ACTIVITY_INTERVAL_MS = 150;

function runNoteAction(action: NoteAction, timeMs: number): void {
  switch (action.kind) {
    case 'tapTempo':
      return tapTempo(timeMs);
    case 'blackout':
      return toggleBlackout();
    case 'muteChannel':
      return toggleMute(action.channelId);
    case 'bypassEffect':
      return toggleEffectBypass(action.effectId);
    case 'loadLauncherItem':
      return loadLauncherItem(action.itemId, timeMs);
  }
}

function connectNotes(midi: Midi): Unsubscribe {
  return midi.onNoteOn((message, timeMs) => {
    if (completeLearn(message)) {
      return;
    }
    const binding = findBindingByNote(useMidiStore.getState(), message);
    if (binding) {
      runNoteAction(binding.action, timeMs);
    }
  });
}

/** A burst of control changes crosses to the UI runtime once. */
function connectControls(
  midi: Midi,
  engine: Pick<Engine, 'setInputs'>,
  clock: Clock,
): Unsubscribe {
  const controlValues: Record<string, number> = {};
  let cancelFlush: Unsubscribe | null = null;

  function flushValues(): void {
    cancelFlush = null;
    engine.setInputs({ midi: { ...controlValues } });
  }

  const unsubscribe = midi.onControlChange(message => {
    const { midiChannel, cc, value } = message;
    controlValues[buildControlKey(midiChannel, cc)] = value / 127;
    cancelFlush ??= clock.setTimeout(flushValues, 0);
    completeLearn(message);
  });
  return () => {
    unsubscribe();
    cancelFlush?.();
  };
}

/** Publishes each device's activity at most once per `ACTIVITY_INTERVAL_MS`. */
function connectActivity(midi: Midi, clock: Clock): Unsubscribe {
  const lastMessages = new Map<string, MidiMessage>();
  const activeDeviceIds = new Set<string>();
  let cancelPublish: Unsubscribe | null = null;

  function publishActivities(): void {
    const activities: Record<string, DeviceActivity> = {};
    lastMessages.forEach((lastMessage, deviceId) => {
      const isActive = activeDeviceIds.has(deviceId);
      activities[deviceId] = { isActive, lastMessage };
    });
    useMidiStatusStore.setState({ activities });
    cancelPublish =
      activeDeviceIds.size > 0
        ? clock.setTimeout(publishActivities, ACTIVITY_INTERVAL_MS)
        : null;
    activeDeviceIds.clear();
  }

  const unsubscribe = midi.onActivity((deviceId, message) => {
    activeDeviceIds.add(deviceId);
    // A running clock would hide the knob or pad that the performer is checking.
    if (message.kind !== 'clock' || !lastMessages.has(deviceId)) {
      lastMessages.set(deviceId, message);
    }
    if (!cancelPublish) {
      publishActivities();
    }
  });
  return () => {
    unsubscribe();
    cancelPublish?.();
  };
}

/** Routes the messages of all devices to the sliders, note actions, tempo and device list. */
export function connectMidi(
  midi: Midi,
  engine: Pick<Engine, 'setInputs'>,
  clock: Clock,
): Unsubscribe {
  useMidiStatusStore.setState({ devices: midi.listDevices() });
  const subscriptions = [
    midi.onDevicesChange(devices => useMidiStatusStore.setState({ devices })),
    midi.onClock(reportMidiClock),
    connectNotes(midi),
    connectControls(midi, engine, clock),
    connectActivity(midi, clock),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
