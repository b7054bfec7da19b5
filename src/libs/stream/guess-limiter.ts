export const GUESS_WINDOW_MS = 60_000;
export const MAX_FAILURES_PER_HOST = 5;
export const MAX_FAILURES_IN_TOTAL = 30;
const MAX_TRUSTED_HOST_COUNT = 32;

export interface GuessLimiter {
  isGuessAllowed(host: string, timeMs: number): boolean;
  recordFailure(host: string, timeMs: number): void;
  recordSuccess(host: string): void;
}

/**
 * Limits wrong access codes per host and in total. A host that has sent the
 * right code is exempt from the total, so that guesses from other hosts cannot
 * keep it from reconnecting.
 */
export function createGuessLimiter(): GuessLimiter {
  let failures: { host: string; timeMs: number }[] = [];
  let trustedHosts: string[] = [];

  return {
    isGuessAllowed(host, timeMs) {
      failures = failures.filter(
        failure => timeMs - failure.timeMs < GUESS_WINDOW_MS,
      );
      const hostFailures = failures.filter(failure => failure.host === host);
      return (
        hostFailures.length < MAX_FAILURES_PER_HOST &&
        (failures.length < MAX_FAILURES_IN_TOTAL || trustedHosts.includes(host))
      );
    },
    recordFailure(host, timeMs) {
      failures.push({ host, timeMs });
    },
    recordSuccess(host) {
      trustedHosts = [...new Set([host, ...trustedHosts])].slice(
        0,
        MAX_TRUSTED_HOST_COUNT,
      );
    },
  };
}
