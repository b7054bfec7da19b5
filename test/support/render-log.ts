import type { Page } from '@playwright/test';

interface Fiber {
  /** `render` is the function of a `forwardRef` component. */
  type: { name?: string; render?: { name: string } };
  flags: number;
  child: Fiber | null;
  sibling: Fiber | null;
  alternate: Fiber | null;
}

declare global {
  interface Window {
    renderedRootNames: string[];
  }
}

/**
 * Logs the outermost component of each subtree that React renders, through the
 * hook that React's developer tools use. Call it before `launchApp`.
 */
export async function installRenderLog(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const PERFORMED_WORK_FLAG = 1;
    window.renderedRootNames = [];

    function visitChildren(parent: Fiber) {
      if (parent.child === parent.alternate?.child) {
        return;
      }
      for (let fiber = parent.child; fiber; fiber = fiber.sibling) {
        if (fiber.flags & PERFORMED_WORK_FLAG) {
          const { name } = fiber.type.render ?? fiber.type;
          window.renderedRootNames.push(name ?? 'anonymous');
        } else {
          visitChildren(fiber);
        }
      }
    }

    Object.assign(window, {
      __REACT_DEVTOOLS_GLOBAL_HOOK__: {
        renderers: new Map(),
        supportsFiber: true,
        inject: () => 1,
        onCommitFiberRoot: (_id: number, root: { current: Fiber }) =>
          visitChildren(root.current),
        onCommitFiberUnmount: () => {},
      },
    });
  });
}

/** It follows the measured frame rate, which depends on the machine's load. */
const LOAD_DEPENDENT_NAME = 'HealthBadges';

/** Returns the distinct names that were logged since the last call. */
export async function drainRenderLog(page: Page): Promise<string[]> {
  const names = await page.evaluate(() => window.renderedRootNames.splice(0));
  return [...new Set(names)].filter(name => name !== LOAD_DEPENDENT_NAME);
}
