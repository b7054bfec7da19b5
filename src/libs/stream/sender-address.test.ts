import fc from 'fast-check';
import { generateAccessCode } from './access-code';
import { formatEndpoint, parseSenderAddress } from './sender-address';
import { formatStreamUrl } from './stream-protocol';

const endpointArbitrary = fc.record({
  host: fc.ipV4(),
  port: fc.integer({ min: 1, max: 65535 }),
});

it('reads back a formatted endpoint', () => {
  fc.assert(
    fc.property(endpointArbitrary, endpoint => {
      expect(parseSenderAddress(formatEndpoint(endpoint))).toEqual({
        ...endpoint,
        accessCode: null,
      });
    }),
  );
});

it('takes the access code from a stream URL, with its leading zeros', () => {
  const accessCode = generateAccessCode({ generateInteger: () => 42 });

  const url = formatStreamUrl({ host: 'stage.local', port: 80 }, accessCode);

  expect(parseSenderAddress(` ${url} `)).toEqual({
    host: 'stage.local',
    port: 80,
    accessCode: '00000042',
  });
});

it.each([
  '',
  '192.0.2',
  '192.0.2.256',
  '192.0.2.010',
  '192.0.2.1:0',
  '192.0.2.1:65536',
  'two words',
  'stage..local',
  'https://stage.local',
  'fe80::1',
  'stage\r\nHost: other',
])('refuses %j', text => {
  expect(parseSenderAddress(text)).toBeNull();
});
