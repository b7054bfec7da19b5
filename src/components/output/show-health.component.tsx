export function ShowHealth() {
  return null;
}
