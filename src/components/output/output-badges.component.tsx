export function OutputBadges() {
  return null;
}
