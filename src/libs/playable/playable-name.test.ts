import '@/src/locales/i18n';
import { getPlayableName } from './playable-name';
import { DEFAULT_TEXT_STYLE } from './text-style';

it('names a text by its first line', () => {
  const config = { text: 'Zoë {{live}}\nfrom Köln', ...DEFAULT_TEXT_STYLE };

  expect(getPlayableName({ id: 'a', type: 'text', config })).toBe(
    'Zoë {{live}}',
  );
});

it('names a network input by its host until the sender has a name', () => {
  const config = { peerId: null, name: '', host: '192.0.2.7', port: 9000 };

  expect(getPlayableName({ id: 'a', type: 'network', config })).toBe(
    '192.0.2.7',
  );
});

it('names an unknown generator by its stored type', () => {
  const config = { generatorType: 'aurora', params: {} };

  expect(getPlayableName({ id: 'a', type: 'generator', config })).toBe(
    'aurora',
  );
});
