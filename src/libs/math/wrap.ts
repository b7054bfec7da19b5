/** `value` modulo `period`, in 0..period for negative values too. */
export function wrap(value: number, period: number): number {
  'worklet';
  return value - Math.floor(value / period) * period;
}
