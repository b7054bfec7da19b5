/** `window.parent` is the preview page, or this page when it is opened alone. */
const hostDocument = window.parent.document;

export function getExternalDisplayElement(): HTMLElement {
  const element = hostDocument.getElementById('external-display');
  if (!element) {
    throw new Error('The page has no element with id external-display');
  }
  return element;
}

export function findControlPanelElement(): HTMLElement | null {
  return hostDocument.getElementById('controls');
}
