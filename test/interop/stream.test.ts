import { execFileSync } from 'node:child_process';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { nodeTransport } from '@/desktop-helper/src/node-transport';
import {
  joinWithStartCodes,
  splitAtLengths,
  splitAtStartCodes,
} from '@/src/libs/native/nal-units';
import { parseCodedSize } from '@/src/libs/stream/coded-size';
import { formatStreamUrl } from '@/src/libs/stream/stream-protocol';
import { startStreamReceiver } from '@/src/libs/stream/stream-receiver';
import { VIEWER_REQUEST } from '@/test/support/stream-fixture';
import {
  ACCESS_CODE,
  encodeClip,
  FRAME_COUNT,
  KEYFRAME_INTERVAL,
  LOOPBACK,
  parseFrameHashes,
  runFfmpeg,
  serveClip,
} from './network/video-support';
import { startProcess, waitUntil } from './support/process';

const clip = encodeClip('testsrc2=size=640x360:rate=30');

function hashFrames(format: string, input: Uint8Array): string[] {
  const args = `-loglevel error -f ${format} -i - -an -fps_mode passthrough -f framemd5 -`;
  return parseFrameHashes(
    execFileSync('ffmpeg', args.split(' '), { input, encoding: 'utf8' }),
  );
}

describe('our sender', () => {
  const expectedHashes = hashFrames('flv', clip);
  let sender: Awaited<ReturnType<typeof serveClip>>;

  function getUrl(accessCode = ACCESS_CODE): string {
    return formatStreamUrl({ host: LOOPBACK, port: sender.port }, accessCode);
  }

  async function playFrames(
    url: string,
    frameCount: number,
    inputOptions = '-xerror',
  ) {
    return parseFrameHashes(
      await runFfmpeg(
        `${inputOptions} -i ${url} -frames:v ${frameCount} -fps_mode passthrough -f framemd5 -`,
      ),
    );
  }

  beforeEach(async () => {
    sender = await serveClip(clip);
  });

  afterEach(() => sender.close());

  it('gives ffmpeg every frame, pixel for pixel', async () => {
    expect(new Set(expectedHashes).size).toBe(FRAME_COUNT);
    expect(await playFrames(getUrl(), FRAME_COUNT)).toEqual(expectedHashes);
  });

  it('starts a second, low-latency ffmpeg at a keyframe', async () => {
    const args = `-loglevel error -i ${getUrl()} -f null -`.split(' ');
    const firstPlayer = startProcess('ffmpeg', args);
    await waitUntil(sender.getViewerCount, firstPlayer.getOutput);

    const hashes = await playFrames(
      getUrl(),
      KEYFRAME_INTERVAL,
      '-xerror -probesize 32 -flags low_delay',
    );
    await firstPlayer.stop();

    const startIndex = expectedHashes.indexOf(hashes[0]);
    expect(startIndex % KEYFRAME_INTERVAL).toBe(0);
    expect(hashes).toEqual(
      expectedHashes.slice(startIndex, startIndex + KEYFRAME_INTERVAL),
    );
  });

  it('gives ffmpeg no video for a wrong access code', async () => {
    await expect(playFrames(getUrl('00000000'), 1)).rejects.toThrow(
      '403 Forbidden',
    );
  });
});

it('our receiver reads the video of a stream that ffmpeg made, with B-frames and audio', async () => {
  const commandLine = `-loglevel error -f lavfi -i testsrc2=size=640x360:rate=30 -f lavfi -i sine -t 1 -c:v libx264 -bf 2 -c:a aac -f flv -`;
  const stream = execFileSync('ffmpeg', commandLine.split(' '));
  const server = createServer((_request, response) => response.end(stream));
  await new Promise<void>(resolve => server.listen(0, LOOPBACK, resolve));
  const { port } = server.address() as AddressInfo;
  const nalUnits: Uint8Array[] = [];

  await new Promise<void>(resolve => {
    const receiver = startStreamReceiver({
      ...nodeTransport,
      request: VIEWER_REQUEST,
      listEndpoints: () => [{ host: LOOPBACK, port }],
      onParameterSets: ({ sps, pps }) => nalUnits.push(sps, pps),
      onAccessUnit: ({ data }) => nalUnits.push(...splitAtLengths(data)),
      onStatusChange(status) {
        if (status === 'reconnecting') {
          receiver.close();
          server.close(() => resolve());
        }
      },
    });
  });

  const hashes = hashFrames('h264', joinWithStartCodes(nalUnits));
  expect(hashes).toHaveLength(30);
  expect(hashes).toEqual(hashFrames('flv', stream));
});

it.each([
  ['Baseline', '-pix_fmt yuv420p -profile:v baseline'],
  ['High', '-pix_fmt yuv420p -profile:v high'],
  ['interlaced', '-pix_fmt yuv420p -flags +ildct'],
  ['4:4:4', '-pix_fmt yuv444p -x264-params cqm=jvt'],
])('our receiver reads the picture size from a %s SPS', (_, options) => {
  const commandLine = `-loglevel error -f lavfi -i color=size=1920x1080 -frames:v 1 -c:v libx264 ${options} -f h264 -`;

  const [sps] = splitAtStartCodes(
    execFileSync('ffmpeg', commandLine.split(' ')),
  );

  expect(parseCodedSize(sps)).toEqual({ width: 1920, height: 1088 });
});
