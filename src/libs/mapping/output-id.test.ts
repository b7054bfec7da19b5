import { createDisplay } from '@/test/fakes/display';
import { identifyDisplays } from './output-id';

describe('identifyDisplays', () => {
  it.each([
    ['product information', { productId: 'ACM-1' }],
    ['a name', { productId: null, name: 'Projector' }],
    ['only a size', { productId: null, name: null }],
  ])(
    'keeps the id of a display with %s under a new system id',
    (_description, fields) => {
      const [before] = identifyDisplays(
        [createDisplay({ ...fields, systemId: '1' })],
        [],
      );

      const [after] = identifyDisplays(
        [createDisplay({ ...fields, systemId: '2' })],
        [],
      );

      expect(after.outputId).toBe(before.outputId);
    },
  );

  it('tells unnamed displays of different sizes apart', () => {
    const unnamed = createDisplay({ productId: null, name: null });
    const smaller = { ...unnamed, nativeSize: { width: 1024, height: 768 } };

    const [first] = identifyDisplays([unnamed], []);
    const [second] = identifyDisplays([smaller], [first]);

    expect(second.outputId).not.toBe(first.outputId);
  });

  it('tells two identical displays apart while both are connected', () => {
    const [first, second] = identifyDisplays(
      [createDisplay({ systemId: '1' }), createDisplay({ systemId: '2' })],
      [],
    );

    expect(second.outputId).not.toBe(first.outputId);
  });

  it('keeps the id of the second identical display when the first is unplugged', () => {
    const second = createDisplay({ systemId: '2' });
    const before = identifyDisplays(
      [createDisplay({ systemId: '1' }), second],
      [],
    );

    expect(identifyDisplays([second], before)).toEqual([before[1]]);
  });
});
