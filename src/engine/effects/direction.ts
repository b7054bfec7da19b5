/** The unit vector at `angleDeg`, for `rotateToAxis` and other uniforms. */
export function computeDirection(angleDeg: number): number[] {
  'worklet';
  const angle = (angleDeg * Math.PI) / 180;
  return [Math.cos(angle), Math.sin(angle)];
}
