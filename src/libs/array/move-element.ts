/** Mutates `elements`. */
export function moveElement<Element>(
  elements: Element[],
  fromIndex: number,
  toIndex: number,
): void {
  elements.splice(toIndex, 0, ...elements.splice(fromIndex, 1));
}
