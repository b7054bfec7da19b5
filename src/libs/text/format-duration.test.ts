import { formatDuration } from './format-duration';

it.each([
  [0, '0:00'],
  [59.6, '1:00'],
  [754, '12:34'],
  [3661, '1:01:01'],
])('formats %p s as %s', (durationSec, expectedText) => {
  expect(formatDuration(durationSec)).toBe(expectedText);
});
