export function SlideshowBar() {
  return null;
}
