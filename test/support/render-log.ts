import type { Page } from '@playwright/test';

interface Fiber {
  type: { name?: string } | null;
  memoizedProps: { name?: string } | null;
  flags: number;
  child: Fiber | null;
  sibling: Fiber | null;
  alternate: Fiber | null;
}

declare global {
  interface Window {
    renderedPaths: string[];
  }
}

/**
 * Logs the path to the outermost component of each subtree that React renders,
 * through the hook that React's developer tools use. A path segment is a
 * component's name and its `name` prop, as in `ChannelSlider:opacity`. Call it
 * before `launchApp`.
 */
export async function installRenderLog(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const PERFORMED_WORK_FLAG = 1;
    window.renderedPaths = [];

    function visitChildren(parent: Fiber, parentPath: string) {
      if (parent.child === parent.alternate?.child) {
        return;
      }
      for (let fiber = parent.child; fiber; fiber = fiber.sibling) {
        const path = fiber.type?.name
          ? `${parentPath}/${fiber.type.name}:${fiber.memoizedProps?.name ?? ''}`
          : parentPath;
        if (fiber.flags & PERFORMED_WORK_FLAG) {
          window.renderedPaths.push(path);
        } else {
          visitChildren(fiber, path);
        }
      }
    }

    Object.assign(window, {
      __REACT_DEVTOOLS_GLOBAL_HOOK__: {
        renderers: new Map(),
        supportsFiber: true,
        inject: () => 1,
        onCommitFiberRoot: (_id: number, root: { current: Fiber }) =>
          visitChildren(root.current, ''),
        onCommitFiberUnmount: () => {},
      },
    });
  });
}

/** Returns the distinct paths that were logged since the last call. */
export function drainRenderLog(page: Page): Promise<string[]> {
  return page.evaluate(() => [...new Set(window.renderedPaths.splice(0))]);
}
