import { dependencies } from '@/package.json';
import licenses from './generated/licenses.json';

describe('the list that `npm run generate:licenses` writes', () => {
  it('names every production dependency', () => {
    const listedNames = licenses.map(({ name }) => name);

    const missingNames = Object.keys(dependencies).filter(
      name => !listedNames.includes(name),
    );

    expect(missingNames).toEqual([]);
  });

  it('holds the Open Font License of each bundled font', () => {
    const fonts = licenses.filter(({ license }) => license.includes('OFL'));

    expect(fonts).not.toHaveLength(0);
    for (const font of fonts) {
      expect(font.text).toContain('SIL OPEN FONT LICENSE');
    }
  });
});
