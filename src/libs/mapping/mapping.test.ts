import fc from 'fast-check';
import type { Point } from '@/src/types/common.type';
import { CORNER_INDICES, type Quad } from '@/src/types/mapping.type';
import { computeGridLines } from './grid';
import { computeHomography, projectPoint } from './homography';
import { computeVisibleMixSize, createLetterboxMapping } from './letterbox';
import { flipQuad, isConvexQuad, moveCorner, scaleQuad } from './quad';

function createQuad(...coordinates: [number, number][]): Quad {
  return coordinates.map(([x, y]) => ({ x, y })) as Quad;
}

const UNIT_SQUARE = createQuad([0, 0], [1, 0], [1, 1], [0, 1]);
const STEEP_TRAPEZOID = createQuad([0.4, 0], [0.6, 0], [1, 1], [0, 1]);
const UHD_SIZE = { width: 3840, height: 2160 };

const coordinateArbitrary = fc
  .integer({ min: -500, max: 1500 })
  .map(thousandths => thousandths / 1000);

/** The quad that is left after any sequence of drags, including drags off the display. */
const draggedQuadArbitrary = fc
  .array(
    fc.record({
      cornerIndex: fc.constantFrom(...CORNER_INDICES),
      x: coordinateArbitrary,
      y: coordinateArbitrary,
    }),
    { maxLength: 60, size: 'max' },
  )
  .map(drags =>
    drags.reduce(
      (quad, { cornerIndex, x, y }) =>
        moveCorner(quad, cornerIndex, { x, y }) ?? quad,
      UNIT_SQUARE,
    ),
  );

/** Positive on one side of the line through `start` and `end`, negative on the other. */
function computeSignedDistance(point: Point, start: Point, end: Point): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  return (
    (deltaX * (point.y - start.y) - deltaY * (point.x - start.x)) /
    Math.hypot(deltaX, deltaY)
  );
}

describe('homography', () => {
  it('lands each corner within half a 4K pixel of its handle, in 32-bit floats', () => {
    fc.assert(
      fc.property(draggedQuadArbitrary, quad => {
        const handles = scaleQuad(quad, UHD_SIZE);
        const matrix = computeHomography(handles).map(Math.fround);

        UNIT_SQUARE.forEach((corner, cornerIndex) => {
          const { x, y } = projectPoint(matrix, corner);
          const handle = handles[cornerIndex];
          expect(Math.hypot(x - handle.x, y - handle.y)).toBeLessThan(0.5);
        });
      }),
    );
  });

  it('puts the centre of the mix where the diagonals cross', () => {
    fc.assert(
      fc.property(draggedQuadArbitrary, quad => {
        const center = projectPoint(computeHomography(quad), {
          x: 0.5,
          y: 0.5,
        });

        expect(computeSignedDistance(center, quad[0], quad[2])).toBeCloseTo(
          0,
          6,
        );
        expect(computeSignedDistance(center, quad[1], quad[3])).toBeCloseTo(
          0,
          6,
        );
      }),
    );
  });

  it('spaces the grid rows of a steep trapezoid in perspective', () => {
    const rows = computeGridLines(STEEP_TRAPEZOID).slice(-5);

    expect(rows.map(row => row.start.y)).toEqual(
      [0, 1 / 16, 1 / 6, 3 / 8, 1].map(y => expect.closeTo(y, 6)),
    );
  });
});

describe('convexity', () => {
  it('leaves diagonals that cross after any sequence of drags', () => {
    fc.assert(
      fc.property(draggedQuadArbitrary, ([first, second, third, fourth]) => {
        expect(computeSignedDistance(second, first, third)).toBeLessThan(0);
        expect(computeSignedDistance(fourth, first, third)).toBeGreaterThan(0);
        expect(computeSignedDistance(third, second, fourth)).toBeLessThan(0);
        expect(computeSignedDistance(first, second, fourth)).toBeGreaterThan(0);
      }),
    );
  });

  it.each([
    ['a concave corner', createQuad([0.7, 0.7], [1, 0], [1, 1], [0, 1])],
    ['crossed edges', createQuad([0, 0], [1, 0], [0, 1], [1, 1])],
    ['a straight corner', createQuad([0.5, 0.5], [1, 0], [1, 1], [0, 1])],
    ['no area', createQuad([0, 0], [1, 0], [1, 0], [0, 0])],
    ['a NaN coordinate', createQuad([NaN, 0], [1, 0], [1, 1], [0, 1])],
  ])('rejects a quad with %s', (_description, quad) => {
    expect(isConvexQuad(quad)).toBe(false);
  });

  it('stops a corner at the edge of the display', () => {
    const quad = moveCorner(UNIT_SQUARE, 1, { x: 1.4, y: 0.2 });

    expect(quad?.[1]).toEqual({ x: 1, y: 0.2 });
  });
});

describe('flip', () => {
  it.each([
    [true, false, { x: 1, y: 0 }],
    [false, true, { x: 0, y: 1 }],
    [true, true, { x: 1, y: 1 }],
  ])(
    'moves the top left of the mix for horizontal %s and vertical %s',
    (isHorizontal, isVertical, expectedPosition) => {
      const quad = flipQuad(UNIT_SQUARE, isHorizontal, isVertical);

      expect(quad[0]).toEqual(expectedPosition);
    },
  );
});

describe('letterbox', () => {
  it('fills a 16:9 display', () => {
    expect(createLetterboxMapping('id', UHD_SIZE).corners).toEqual(UNIT_SQUARE);
  });

  it('leaves equal bars above and below on a 4:3 display', () => {
    const mapping = createLetterboxMapping('id', { width: 1024, height: 768 });

    expect(mapping.corners).toEqual(
      createQuad([0, 0.125], [1, 0.125], [1, 0.875], [0, 0.875]),
    );
  });

  it('leaves equal bars at the sides of a 32:9 display', () => {
    const mapping = createLetterboxMapping('id', { width: 3840, height: 1080 });

    expect(mapping.corners).toEqual(
      createQuad([0.25, 0], [0.75, 0], [0.75, 1], [0.25, 1]),
    );
  });

  it('needs only the pixels that a smaller display can show', () => {
    const size = computeVisibleMixSize(UHD_SIZE, { width: 1024, height: 768 });

    expect(size).toEqual({ width: 1024, height: 576 });
  });

  it('needs no more than the chosen resolution on a larger display', () => {
    const mixSize = { width: 1280, height: 720 };

    expect(computeVisibleMixSize(mixSize, UHD_SIZE)).toEqual(mixSize);
  });
});
