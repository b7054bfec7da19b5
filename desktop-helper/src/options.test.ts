import { parseOptions } from './options';

it('uses Bonjour and 1080p when given only a code', () => {
  expect(parseOptions(['--code', '1234 5678'])).toEqual({
    accessCode: '12345678',
    endpoint: null,
    size: { width: 1920, height: 1080 },
  });
});

it('takes the address and the code from a stream URL', () => {
  const url = 'http://192.0.2.5:9000/live.flv?code=12345678';

  expect(parseOptions(['--address', url])).toMatchObject({
    accessCode: '12345678',
    endpoint: { host: '192.0.2.5', port: 9000 },
  });
});

it.each([
  ['--code', '123'],
  ['--address', '192.0.2'],
  ['--size', '1920'],
  ['--size', '99999x1080'],
])('names %s when its value is %s', (flag, value) => {
  expect(() => parseOptions(['--code', '12345678', flag, value])).toThrow(
    `${flag} must be`,
  );
});
