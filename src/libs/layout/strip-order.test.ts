import { computeStripOrder } from './strip-order';

const CHANNEL_IDS = ['a', 'b', 'c'];
const TILE_SIZE = { width: 100, height: 80 };

it.each([
  [-40, ['b', 'a', 'c']],
  [150, ['a', 'b', 'c']],
  [260, ['a', 'c', 'b']],
  [900, ['a', 'c', 'b']],
])('moves the dragged preview to the slot at x = %p', (x, expectedOrder) => {
  const order = computeStripOrder(CHANNEL_IDS, 'b', { x, y: 40 }, TILE_SIZE);

  expect(order).toEqual(expectedOrder);
});

it('keeps the order while the preview is far below the strip', () => {
  const position = { x: 300, y: 600 };

  const order = computeStripOrder(CHANNEL_IDS, 'a', position, TILE_SIZE);

  expect(order).toEqual(CHANNEL_IDS);
});
