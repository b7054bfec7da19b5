export function TipPage() {
  return null;
}
