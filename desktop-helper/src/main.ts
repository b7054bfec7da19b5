import { spawnSync } from 'node:child_process';
import { runHelper } from './helper';
import { parseOptions, USAGE } from './options';
import { createSyphonPublisher } from './syphon-publisher';

const SYPHON_SERVER_NAME = 'Beamdeck';

async function main(args: string[]): Promise<void> {
  if (args.length === 0 || args.includes('--help')) {
    console.log(USAGE);
    return;
  }
  const options = parseOptions(args);
  if (spawnSync('ffmpeg', ['-version']).error) {
    throw new Error('ffmpeg was not found. Install version 5.1 or later.');
  }
  const publisher = await createSyphonPublisher(
    SYPHON_SERVER_NAME,
    options.size,
  ).catch((error: Error) => {
    throw new Error(
      `Syphon could not start. It needs a Mac with Apple silicon and "npm ci" in desktop-helper.\n${error.message}`,
    );
  });

  const controller = new AbortController();
  process.once('SIGINT', () => controller.abort());
  process.once('SIGTERM', () => controller.abort());
  await runHelper(options, publisher, controller.signal).finally(() =>
    publisher.close(),
  );
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
