import fc from 'fast-check';
import {
  createGuessLimiter,
  GUESS_WINDOW_MS,
  MAX_FAILURES_IN_TOTAL,
  MAX_FAILURES_PER_HOST,
  type GuessLimiter,
} from './guess-limiter';

/** Returns how many of the guesses were checked. */
function guessWrongly(limiter: GuessLimiter, hosts: string[]): number {
  return hosts.filter(host => {
    const isAllowed = limiter.isGuessAllowed(host, 0);
    if (isAllowed) {
      limiter.recordFailure(host, 0);
    }
    return isAllowed;
  }).length;
}

it('checks a bounded number of guesses, however they are spread over hosts', () => {
  const hostsArbitrary = fc.array(fc.nat(254).map(String), {
    minLength: 50,
    maxLength: 300,
  });
  fc.assert(
    fc.property(
      hostsArbitrary,
      hosts =>
        guessWrongly(createGuessLimiter(), hosts) <= MAX_FAILURES_IN_TOTAL,
    ),
  );
});

it('limits one host without limiting another', () => {
  const limiter = createGuessLimiter();

  expect(guessWrongly(limiter, Array(20).fill('a'))).toBe(
    MAX_FAILURES_PER_HOST,
  );
  expect(limiter.isGuessAllowed('b', 0)).toBe(true);
});

it('allows a host again after the window', () => {
  const limiter = createGuessLimiter();
  guessWrongly(limiter, Array(20).fill('a'));

  expect(limiter.isGuessAllowed('a', GUESS_WINDOW_MS)).toBe(true);
});

it('lets a known viewer reconnect while others have used up the total', () => {
  const limiter = createGuessLimiter();
  limiter.recordSuccess('viewer');

  guessWrongly(limiter, Object.keys(Array(100).fill(0)));

  expect(limiter.isGuessAllowed('viewer', 0)).toBe(true);
});
