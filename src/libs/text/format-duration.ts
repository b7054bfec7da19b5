/** `m:ss`, or `h:mm:ss` if `hasHours`. `totalSeconds` is an integer. */
export function formatClockTime(
  totalSeconds: number,
  hasHours: boolean,
): string {
  'worklet';
  const minutes = Math.floor(totalSeconds / 60);
  const secondsText = String(totalSeconds % 60).padStart(2, '0');
  if (!hasHours) {
    return `${minutes}:${secondsText}`;
  }
  const minutesText = String(minutes % 60).padStart(2, '0');
  return `${Math.floor(minutes / 60)}:${minutesText}:${secondsText}`;
}

/** `m:ss`, or `h:mm:ss` from one hour. */
export function formatDuration(durationSec: number): string {
  const totalSeconds = Math.round(durationSec);
  return formatClockTime(totalSeconds, totalSeconds >= 3600);
}
