import {
  ACCESS_CODE,
  createStreamFixture,
  SENDER_ENDPOINT,
  SENDER_IDENTITY,
  VIEWER_HOST,
} from '@/test/support/stream-fixture';
import { probeSender } from './sender-probe';
import { SILENCE_TIMEOUT_MS } from './stream-protocol';

function runProbe(
  { clock, network }: ReturnType<typeof createStreamFixture>,
  accessCode: string,
) {
  const result = probeSender(
    { clock, tcp: network.createTcp(VIEWER_HOST) },
    SENDER_ENDPOINT,
    accessCode,
  );
  clock.advanceTime(SILENCE_TIMEOUT_MS);
  return result;
}

it.each([
  [ACCESS_CODE, 'accepted'],
  ['00000000', 'wrongCode'],
])('identifies the sender and reports code %s as %s', async (code, outcome) => {
  const fixture = createStreamFixture();
  fixture.startSender();

  expect(await runProbe(fixture, code)).toEqual({
    outcome,
    identity: SENDER_IDENTITY,
  });
});

it('does not take another web server for a sender', async () => {
  const fixture = createStreamFixture();
  fixture.serveRawBytes(Buffer.from('HTTP/1.1 200 OK\r\n\r\n'));

  expect((await runProbe(fixture, ACCESS_CODE)).outcome).toBe('unreachable');
});
