import fc from 'fast-check';
import { moveElement } from '@/src/libs/array/move-element';
import {
  computeGridLayout,
  findNearestIndex,
  getDisplacedIndex,
  getTileOrigin,
} from './grid-layout';

it('finds each tile from its own origin at any width', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 320, max: 1400 }),
      fc.nat(499),
      (width, tileIndex) => {
        const layout = computeGridLayout(width);

        expect(
          findNearestIndex(layout, getTileOrigin(layout, tileIndex), 500),
        ).toBe(tileIndex);
      },
    ),
  );
});

it('shows during a drag the order that the drop produces', () => {
  fc.assert(
    fc.property(
      fc.nat(9),
      fc.nat(9),
      fc.nat(9),
      (tileIndex, fromIndex, toIndex) => {
        const tileIndices = [...Array(10).keys()];
        moveElement(tileIndices, fromIndex, toIndex);

        expect(getDisplacedIndex(tileIndex, fromIndex, toIndex)).toBe(
          tileIndices.indexOf(tileIndex),
        );
      },
    ),
  );
});
