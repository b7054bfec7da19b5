/** The desktop helper with a publisher that prints the colours of each new picture. */
import { runHelper } from '@/desktop-helper/src/helper';
import { parseOptions } from '@/desktop-helper/src/options';
import { sampleQuadrants } from './quadrant-clip';

const options = parseOptions(process.argv.slice(2));
const controller = new AbortController();
let lastLine = '';

process.once('SIGTERM', () => controller.abort());
runHelper(
  options,
  {
    publishFrame(pixels) {
      const line = `frame ${JSON.stringify(sampleQuadrants(pixels, options.size))}`;
      if (line !== lastLine) {
        lastLine = line;
        console.log(line);
      }
    },
    close() {},
  },
  controller.signal,
).catch((error: Error) => console.log(`error ${error.message}`));
