import '@/src/locales/i18n';
import { createDisplay } from '@/test/fakes/display';
import { addChannels, getNotice } from '@/test/support/stores';
import {
  setFrameRate,
  setResolution,
  updateEffectiveResolution,
} from './settings.actions';
import { useChannelStore } from './useChannelStore';
import { useNoticeStore } from './useNoticeStore';
import { setDisplays } from './useOutputStore';
import { setRecorderStatus } from './useRecordingStore';
import { useSettingsStore } from './useSettingsStore';

function connect4kDisplay(): void {
  setDisplays([createDisplay({ supports4k: true })]);
  updateEffectiveResolution();
}

function unplugDisplay(): void {
  setDisplays([]);
  updateEffectiveResolution();
}

function getEffectiveResolution(): string {
  return useSettingsStore.getState().effectiveResolution;
}

beforeEach(() => {
  useChannelStore.setState(useChannelStore.getInitialState());
  useSettingsStore.setState(useSettingsStore.getInitialState());
  useNoticeStore.setState({ notice: null });
  setRecorderStatus({ phase: 'idle' });
  setDisplays([]);
});

describe('choosing a format', () => {
  it('uses 1080p with a notice when the output lacks 4K', () => {
    setDisplays([createDisplay({ supports4k: false })]);
    setResolution('720p');

    setResolution('4k');

    expect(getEffectiveResolution()).toBe('1080p');
    expect(getNotice()?.message).toBe('4K needs a 4K display. Using 1080p.');
  });

  it('allows 4K when the show reaches its budget exactly', () => {
    connect4kDisplay();
    addChannels(5);

    setResolution('4k');

    expect(getEffectiveResolution()).toBe('4k');
  });

  it('refuses 4K over its budget and names the missing units', () => {
    connect4kDisplay();
    addChannels(7);

    setResolution('4k');

    expect(useSettingsStore.getState().resolution).toBe('1080p');
    expect(getNotice()?.message).toContain('4K at 30 fps needs 20 more');
  });

  it('refuses 60 fps over its budget and names the missing units', () => {
    addChannels(9);

    setFrameRate(60);

    expect(useSettingsStore.getState().fps).toBe(30);
    expect(getNotice()?.message).toContain('1080p at 60 fps needs 10 more');
  });

  it('refuses another resolution while recording', () => {
    setRecorderStatus({ phase: 'recording', startTimeMs: 0 });

    setResolution('720p');

    expect(getEffectiveResolution()).toBe('1080p');
    expect(getNotice()?.message).toContain('Stop recording');
  });
});

describe('after choosing 4K', () => {
  beforeEach(() => {
    connect4kDisplay();
    setResolution('4k');
  });

  it('falls back to 1080p with a notice when the display is unplugged', () => {
    unplugDisplay();

    expect(getEffectiveResolution()).toBe('1080p');
    expect(getNotice()?.message).toContain('Using 1080p');
  });

  it('shows the notice once for one fallback', () => {
    unplugDisplay();
    useNoticeStore.setState({ notice: null });

    updateEffectiveResolution();

    expect(getNotice()?.message).toBeUndefined();
  });

  it('returns to 4K with the display', () => {
    unplugDisplay();

    connect4kDisplay();

    expect(getEffectiveResolution()).toBe('4k');
  });

  it('stays at 1080p with every channel when the show has outgrown the 4K budget', () => {
    unplugDisplay();
    addChannels(6);

    connect4kDisplay();

    expect(getEffectiveResolution()).toBe('1080p');
    expect(getNotice()?.message).toContain('over the 4K compute budget');
    expect(useChannelStore.getState().channels).toHaveLength(6);
  });

  it('keeps the size when the display is unplugged during a recording', () => {
    setRecorderStatus({ phase: 'recording', startTimeMs: 0 });

    unplugDisplay();

    expect(getEffectiveResolution()).toBe('4k');
  });
});
