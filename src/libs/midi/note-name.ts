const PITCH_NAMES = 'C C♯ D D♯ E F F♯ G G♯ A A♯ B'.split(' ');

/** Note 60 is C3, as Ableton Live and most pad controllers name it. */
export function formatNoteName(note: number): string {
  return `${PITCH_NAMES[note % 12]}${Math.floor(note / 12) - 2}`;
}
