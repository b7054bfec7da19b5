export function MappingButton() {
  return null;
}
