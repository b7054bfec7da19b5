import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { LaunchOptions } from '@playwright/test';

function findChromiumPath(): string {
  const candidatePaths = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(directory =>
      ['chromium', 'chromium-browser', 'google-chrome'].map(name =>
        join(directory, name),
      ),
    );
  const chromiumPath =
    process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!chromiumPath) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return chromiumPath;
}

export const CHROMIUM_OPTIONS: LaunchOptions = {
  executablePath: findChromiumPath(),
  // Allows WebGL on a machine without a GPU.
  args: ['--enable-unsafe-swiftshader'],
};
