export function SlideshowPage() {
  return null;
}
