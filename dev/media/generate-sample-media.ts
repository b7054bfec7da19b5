// Rewrites the sample files. Requires ffmpeg: npx tsx dev/media/generate-sample-media.ts
import { execFileSync } from 'node:child_process';
import { basename, join } from 'node:path';
import { SAMPLE_MEDIA, type SampleName } from './sample-media';

const { sin, cos, atan2, hypot, abs, log, exp, PI } = Math;
const FPS = 30;

type Color = number[];
/** `x` and `y` are centred and `y` spans -1..1. `angle` makes one turn per loop. */
type Pattern = (x: number, y: number, angle: number) => Color;

/** A ramp from near black through `shadow` and `highlight` toward white. */
function shadeLevel(level: number, shadow: Color, highlight: Color): Color {
  return shadow.map(
    (value, index) =>
      0.02 +
      value * level * (1.6 - 1.4 * level) * 1.6 +
      highlight[index] * level ** 3,
  );
}

function computeFlow(
  x: number,
  y: number,
  angle: number,
  frequency: number,
): number {
  for (let octave = 1; octave < 6; octave++) {
    x += (0.55 / octave) * sin(octave * 1.7 * y + angle + octave * frequency);
    y += (0.55 / octave) * cos(octave * 1.4 * x - angle + octave);
  }
  return 0.5 + 0.5 * sin((x + y) * frequency);
}

const PATTERNS: Record<SampleName, Pattern> = {
  'Ink bloom': (x, y, angle) =>
    shadeLevel(
      computeFlow(x, y, angle, 3) ** 1.6,
      [0, 0.25, 1],
      [0.1, 0.95, 0.7],
    ),
  Embers: (x, y, angle) =>
    shadeLevel(
      computeFlow(y, x, angle, 2.2) ** 2,
      [0.9, 0.05, 0.45],
      [0.9, 0.6, 0.05],
    ),
  'Acid flow': (x, y, angle) =>
    shadeLevel(
      computeFlow(x * 0.8, -y, angle, 4.1) ** 2,
      [0.05, 0.55, 0.3],
      [0.85, 0.85, 0.1],
    ),
  Vortex: (x, y, angle) => {
    const radius = hypot(x, y) + 0.01;
    const level =
      (0.5 + 0.5 * sin(3 * atan2(y, x) + 5 * log(radius) - 2 * angle)) ** 2;
    return shadeLevel(
      level * (1 - exp(-2.5 * radius)),
      [0.5, 0.05, 1],
      [0.05, 0.6, 0.9],
    );
  },
  Starburst: (x, y, angle) => {
    const petals = abs(sin(4 * atan2(y, x) + angle / 2));
    const level =
      (0.5 + 0.5 * sin(7 * hypot(x, y) * (0.7 + 0.5 * petals) - 2 * angle)) **
      3;
    return shadeLevel(level, [0.8, 0.3, 0], [0.8, 0, 0.65]);
  },
  'Light bars': (x, y, angle) => {
    const columnIndex = Math.floor(x * 7);
    const level =
      abs(sin(x * 7 * PI)) ** 0.6 *
      exp(-1.8 * abs(y - 0.6 * sin(columnIndex * 0.45 + angle)));
    return shadeLevel(level, [0.9, 0.1, 0.6], [0.6, 0.85, 0.9]);
  },
  Ripples: (x, y, angle) => {
    const radius = hypot(x, y);
    return shadeLevel(
      (0.5 + 0.5 * sin(18 * radius - angle)) ** 2 * exp(-0.5 * radius),
      [0.1, 0.6, 0.45],
      [0.1, 0.7, 0.9],
    );
  },
  Horizon: (x, y) => {
    if (y < 0.2) {
      const isSun =
        hypot(x, y + 0.2) < 0.55 && (y < -0.25 || sin(y * 60) > -0.4);
      return isSun
        ? [1, 0.35 - y * 0.7, 0.35 + y * 0.3]
        : shadeLevel(
            0.55 * exp(1.6 * (y - 0.2)),
            [0.7, 0.05, 0.8],
            [1, 0, 0.3],
          );
    }
    const depth = 1 / (y - 0.12);
    const lineDistance = Math.min(abs(sin(x * depth * 3)), abs(sin(depth * 4)));
    return shadeLevel(
      exp((-30 * lineDistance) / depth),
      [0.3, 0.05, 0.7],
      [0, 0.75, 0.8],
    );
  },
  Aurora: (x, y) => {
    const height = 0.35 * sin(x * 3) + 0.12 * sin(x * 8 + 1) + 0.25 - y;
    const level =
      exp(height > 0 ? -1.5 * height : 14 * height) *
      (0.85 + 0.15 * sin(x * 55 + sin(x * 21) * 3));
    return shadeLevel(level, [0.35, 0.15, 0.8], [0.1, 0.95, 0.45]);
  },
};

const ENCODER_ARGUMENTS = {
  video: [
    '-c:v',
    'libx264',
    '-crf',
    '25',
    '-g',
    '30',
    '-bf',
    '0',
    '-pix_fmt',
    'yuv420p',
  ],
  gif: ['-vf', 'split[a][b];[a]palettegen=64[p];[b][p]paletteuse=none'],
  image: ['-q:v', '3'],
  other: [],
};

for (const [name, { uri, kind, durationSec, width, height }] of Object.entries(
  SAMPLE_MEDIA,
)) {
  const frameCount = kind === 'image' ? 1 : (durationSec ?? 0.6) * FPS;
  const pixels = new Uint8ClampedArray(frameCount * height * width * 3);
  for (let pixelIndex = 0; pixelIndex < pixels.length / 3; pixelIndex++) {
    const x = (2 * (pixelIndex % width) - width) / height;
    const y = (2 * (Math.floor(pixelIndex / width) % height)) / height - 1;
    const angle =
      (2 * PI * Math.floor(pixelIndex / (width * height))) / frameCount;
    pixels.set(
      PATTERNS[name as SampleName](x, y, angle).map(value => value * 255),
      pixelIndex * 3,
    );
  }
  const inputArguments = [
    '-f',
    'rawvideo',
    '-pix_fmt',
    'rgb24',
    '-s',
    `${width}x${height}`,
    '-r',
    `${FPS}`,
    '-i',
    '-',
  ];
  const outputPath = join(__dirname, basename(uri));
  execFileSync(
    'ffmpeg',
    [
      '-v',
      'error',
      '-y',
      ...inputArguments,
      ...ENCODER_ARGUMENTS[kind],
      outputPath,
    ],
    { input: pixels },
  );
}
