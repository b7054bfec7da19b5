const MAX_TAP_MS = 500;

/**
 * A browser ends a long press with a click on whatever is then under the finger,
 * such as the sheet that the press opened. A phone does not.
 */
export function blockClickAfterLongPress(): void {
  let startTimeMs = 0;
  addEventListener(
    'touchstart',
    event => (startTimeMs = event.timeStamp),
    true,
  );
  addEventListener(
    'touchend',
    event => {
      if (event.cancelable && event.timeStamp - startTimeMs > MAX_TAP_MS) {
        event.preventDefault();
      }
    },
    true,
  );
}
