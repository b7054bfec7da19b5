import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR = [
  '[tabindex="0"]',
  'input:not([readonly])',
  'textarea',
  ...['button', 'link', 'radio', 'checkbox', 'slider', 'switch', 'tab'].map(
    role => `[role="${role}"]`,
  ),
].join();

/** Describes each exposed control that lacks a role, a label or a 44 pt target. */
export function findAccessibilityViolations(page: Page): Promise<string[]> {
  return page
    .locator('#app')
    .locator(CONTROL_SELECTOR)
    .evaluateAll(
      (elements: HTMLElement[], minSize) =>
        elements
          .filter(
            element =>
              element.checkVisibility() &&
              !element.closest('[aria-hidden="true"]'),
          )
          .flatMap(element => {
            const { offsetWidth: width, offsetHeight: height } = element;
            const label = element.ariaLabel ?? element.innerText;
            const hasRole = element.matches('[role], input, textarea');
            return [
              hasRole ? null : 'no role',
              label ? null : 'no label',
              Math.min(width, height) < minSize ? `${width}x${height}` : null,
            ]
              .filter(violation => violation !== null)
              .map(violation => `${label || element.outerHTML}: ${violation}`);
          }),
      MIN_TARGET_SIZE,
    );
}
