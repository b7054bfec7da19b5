import type { Canvas, CanvasKit } from 'canvaskit-wasm';

export interface SkiaWork {
  drawCount: number;
  /** Times that a surface was started from a clear. */
  passCount: number;
  snapshotCount: number;
  shadedPixelCount: number;
}

type Method = (this: unknown, ...args: unknown[]) => unknown;
type Bounds = ArrayLike<number>;

/** CanvasKit exports its classes, though its type declarations omit most of them. */
function getPrototype(canvasKit: CanvasKit, className: string) {
  const classes = canvasKit as unknown as Record<
    string,
    { prototype: Record<string, Method> }
  >;
  return classes[className].prototype;
}

/** The area of the bounding box of `bounds` on the canvas, within its clip. */
function getShadedArea(canvas: Canvas, bounds: Bounds): number {
  const [a, b, c, d, e, f] = canvas.getTotalMatrix();
  const corners = [0, 2].flatMap(xIndex =>
    [1, 3].map(yIndex => [bounds[xIndex], bounds[yIndex]]),
  );
  const xs = corners.map(([x, y]) => a * x + b * y + c);
  const ys = corners.map(([x, y]) => d * x + e * y + f);
  const [left, top, right, bottom] = canvas.getDeviceClipBounds();
  const width =
    Math.min(right, Math.max(...xs)) - Math.max(left, Math.min(...xs));
  const height =
    Math.min(bottom, Math.max(...ys)) - Math.max(top, Math.min(...ys));
  return Math.max(0, width) * Math.max(0, height);
}

/** Counts the drawing calls that `task` makes on any surface or picture. */
export async function countSkiaWork(
  canvasKit: CanvasKit,
  task: () => Promise<unknown>,
): Promise<SkiaWork> {
  const work = {
    drawCount: 0,
    passCount: 0,
    snapshotCount: 0,
    shadedPixelCount: 0,
  };
  const restorers: (() => void)[] = [];

  function observe(className: string, name: string, observer: Method): void {
    const prototype = getPrototype(canvasKit, className);
    const method = prototype[name];
    prototype[name] = function (...args) {
      observer.apply(this, args);
      return method.apply(this, args);
    };
    restorers.push(() => (prototype[name] = method));
  }

  function observeDraw(name: string, boundsIndex: number | null): void {
    observe('Canvas', name, function (...args) {
      const canvas = this as Canvas;
      const bounds =
        boundsIndex === null ? canvas.getDeviceClipBounds() : args[boundsIndex];
      work.drawCount++;
      work.shadedPixelCount += getShadedArea(canvas, bounds as Bounds);
    });
  }

  observeDraw('drawRect', 0);
  observeDraw('drawImage', null);
  observeDraw('drawImageRect', 2);
  observeDraw('drawImageRectOptions', 2);
  observe('Canvas', 'clear', () => work.passCount++);
  observe('Surface', 'makeImageSnapshot', () => work.snapshotCount++);
  try {
    await task();
  } finally {
    restorers.forEach(restore => restore());
  }
  return work;
}

interface Deletable {
  isDeleted(): boolean;
}

/** Records the wrappers that `Skia` makes from now on. Returns a count of those not yet disposed. */
export function trackSkiaObjects(canvasKit: CanvasKit): {
  countLiveObjects(): number;
  stop(): void;
} {
  const objects: Deletable[] = [];
  const factories: [object, string[]][] = [
    [
      canvasKit,
      [
        'MakeImage',
        'MakeImageFromEncoded',
        'MakeAnimatedImageFromEncoded',
        'MakeSurface',
      ],
    ],
    [canvasKit.RuntimeEffect, ['Make']],
    [getPrototype(canvasKit, 'RuntimeEffect'), ['makeShaderWithChildren']],
    [getPrototype(canvasKit, 'Image'), ['makeShaderOptions']],
    [getPrototype(canvasKit, 'AnimatedImage'), ['makeImageAtCurrentFrame']],
    [getPrototype(canvasKit, 'Surface'), ['makeImageSnapshot']],
    [getPrototype(canvasKit, 'PictureRecorder'), ['finishRecordingAsPicture']],
  ];
  const restorers = factories.flatMap(([owner, names]) =>
    names.map(name => {
      const methods = owner as Record<string, Method>;
      const method = methods[name];
      methods[name] = function (...args) {
        const result = method.apply(this, args);
        objects.push(result as Deletable);
        return result;
      };
      return () => (methods[name] = method);
    }),
  );
  return {
    countLiveObjects: () =>
      objects.filter(object => object && !object.isDeleted()).length,
    stop: () => restorers.forEach(restore => restore()),
  };
}
