import { t } from 'i18next';
import { computeMissingUnits } from '@/src/libs/budget/budget';
import type {
  FrameRate,
  OutputFormat,
  Resolution,
} from '@/src/types/settings.type';
import { selectShowCost, useChannelStore } from './useChannelStore';
import { showNotice } from './useNoticeStore';
import { selectSupports4k, useOutputStore } from './useOutputStore';
import { selectIsRecorderBusy, useRecordingStore } from './useRecordingStore';
import { useSettingsStore, type FallbackReason } from './useSettingsStore';

function getMissingUnits(format: OutputFormat): number {
  return computeMissingUnits(
    selectShowCost(useChannelStore.getState()),
    format,
  );
}

function showWarning(message: string): void {
  showNotice({ tone: 'warning', message });
}

/** Returns whether the show can change to `format`, and shows a notice if not. */
function checkFormatChange(format: OutputFormat): boolean {
  if (selectIsRecorderBusy(useRecordingStore.getState())) {
    showWarning(t('settings:format.fixedWhileRecording'));
    return false;
  }
  const missingUnits = getMissingUnits(format);
  if (missingUnits > 0) {
    showWarning(
      t('settings:format.overBudget', {
        count: missingUnits,
        resolution: t(`settings:resolution.${format.resolution}`),
        fps: format.fps,
      }),
    );
    return false;
  }
  return true;
}

/** A request for 4K becomes 1080p when the output lacks 4K. */
export function setResolution(requestedResolution: Resolution): void {
  const isUnsupported =
    requestedResolution === '4k' &&
    !selectSupports4k(useOutputStore.getState());
  const resolution = isUnsupported ? '1080p' : requestedResolution;
  if (
    !checkFormatChange({ resolution, fps: useSettingsStore.getState().fps })
  ) {
    return;
  }
  useSettingsStore.setState({
    resolution,
    effectiveResolution: resolution,
    fallbackReason: null,
  });
  if (isUnsupported) {
    showWarning(t('settings:fallback.unsupportedOutput'));
  }
}

export function setFrameRate(fps: FrameRate): void {
  const resolution = useSettingsStore.getState().effectiveResolution;
  if (checkFormatChange({ resolution, fps })) {
    useSettingsStore.setState({ fps });
  }
}

function findFallbackReason(fps: FrameRate): FallbackReason | null {
  const { activeDisplay } = useOutputStore.getState();
  if (!activeDisplay) {
    return 'noDisplay';
  }
  if (!activeDisplay.supports4k) {
    return 'unsupportedOutput';
  }
  return getMissingUnits({ resolution: '4k', fps }) > 0 ? 'overBudget' : null;
}

/** Moves a requested 4K to or from 1080p. Call it when the output changes or a recording ends. */
export function updateEffectiveResolution(): void {
  const settings = useSettingsStore.getState();
  if (
    settings.resolution !== '4k' ||
    selectIsRecorderBusy(useRecordingStore.getState())
  ) {
    return;
  }
  const fallbackReason = findFallbackReason(settings.fps);
  useSettingsStore.setState({
    effectiveResolution: fallbackReason ? '1080p' : '4k',
    fallbackReason,
  });
  if (fallbackReason && fallbackReason !== settings.fallbackReason) {
    showWarning(t(`settings:fallback.${fallbackReason}`));
  }
}
