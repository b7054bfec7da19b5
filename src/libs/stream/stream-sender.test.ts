import fc from 'fast-check';
import {
  ACCESS_CODE,
  createStreamFixture,
  SENDER_ENDPOINT,
  VIEWER_REQUEST,
} from '@/test/support/stream-fixture';
import { MAX_FAILURES_PER_HOST } from './guess-limiter';
import { encodeRequest, type StreamRequest } from './handshake';
import { MAX_PENDING_COUNT, REQUEST_TIMEOUT_MS } from './request-acceptor';
import { MAX_HEAD_BYTES, MAX_VIEWER_COUNT } from './stream-protocol';

function createRequest(overrides: Partial<StreamRequest> = {}): Uint8Array {
  return encodeRequest(SENDER_ENDPOINT, { ...VIEWER_REQUEST, ...overrides });
}

describe('access', () => {
  it('serves FLV to a player that has the stream URL', () => {
    const { startSender, sendRawBytes } = createStreamFixture();
    const sender = startSender();

    const client = sendRawBytes(
      Buffer.from(`GET /live.flv?code=${ACCESS_CODE} HTTP/1.1\r\n\r\n`),
    );

    expect(client.reply).toMatch(/^HTTP\/1.1 200 OK\r\n.*\r\n\r\nFLV/s);
    expect(sender.viewers).toMatchObject([{ kind: 'player' }]);
  });

  it('sends no video for any other access code', () => {
    const guessArbitrary = fc.oneof(
      fc.string(),
      fc.stringMatching(/^\d{8}$/),
      fc.constantFrom(ACCESS_CODE.slice(0, -1), `${ACCESS_CODE}0`),
    );
    fc.assert(
      fc.property(guessArbitrary, accessCode => {
        fc.pre(accessCode !== ACCESS_CODE);
        const { clock, startSender, sendRawBytes } = createStreamFixture();
        startSender();

        const client = sendRawBytes(createRequest({ accessCode }));
        clock.advanceTime(100);

        expect(client.reply).toMatch(/^HTTP\/1.1 403 .*\r\n\r\n$/s);
        expect(client.isClosed).toBe(true);
      }),
    );
  });

  it('refuses even the right code from a host that guessed too often', () => {
    const { startSender, sendRawBytes } = createStreamFixture();
    startSender();
    for (let index = 0; index < MAX_FAILURES_PER_HOST; index++) {
      sendRawBytes(createRequest({ accessCode: `0000000${index}` }));
    }

    expect(sendRawBytes(createRequest()).reply).toMatch(/^HTTP\/1.1 429/);
  });

  it('counts no guess for a request meant for another sender', () => {
    const { startSender, sendRawBytes } = createStreamFixture();
    startSender();
    for (let index = 0; index < MAX_FAILURES_PER_HOST; index++) {
      sendRawBytes(createRequest({ accessCode: '0', expectedPeerId: 'other' }));
    }

    expect(sendRawBytes(createRequest()).reply).toMatch(/^HTTP\/1.1 200/);
  });

  it('refuses the Syphon helper while its toggle is off', () => {
    const { startSender, sendRawBytes } = createStreamFixture();
    startSender();

    const client = sendRawBytes(createRequest({ viewerKind: 'syphonHelper' }));

    expect(client.reply).toMatch(/^HTTP\/1.1 503/);
  });

  it('disconnects viewers when the access code changes', () => {
    const { clock, startSender, sendRawBytes } = createStreamFixture();
    const sender = startSender();
    const client = sendRawBytes(createRequest());

    sender.setPolicy({ accessCode: '00000000', allowedKinds: ['beamdeck'] });
    clock.advanceTime(0);

    expect(client.isClosed).toBe(true);
  });

  it('disconnects only the kind of viewer that was switched off', () => {
    const { startSender, sendRawBytes } = createStreamFixture();
    const sender = startSender();
    sendRawBytes(createRequest({ viewerKind: 'beamdeck' }));
    sendRawBytes(createRequest({ viewerKind: 'player' }));

    sender.setPolicy({ accessCode: ACCESS_CODE, allowedKinds: ['player'] });

    expect(sender.viewers).toMatchObject([{ kind: 'player' }]);
  });

  it('shows a viewer name without its control characters', () => {
    const { startSender, sendRawBytes } = createStreamFixture();
    const sender = startSender();

    sendRawBytes(createRequest({ viewerName: 'Zoë\r\n🎛 <b>' }));

    expect(sender.viewers[0].name).toBe('Zoë🎛 <b>');
  });
});

describe('limits', () => {
  it('closes a connection that sends bad input, and no other', () => {
    const request = createRequest();
    const badInputArbitrary = fc.oneof(
      fc.uint8Array({ maxLength: 2 * MAX_HEAD_BYTES, size: 'max' }),
      fc.string().map(text => Buffer.from(`${text}\r\n\r\n`)),
      fc.nat(request.length - 1).map(length => request.subarray(0, length)),
    );
    fc.assert(
      fc.property(badInputArbitrary, bytes => {
        const fixture = createStreamFixture();
        fixture.startSender();
        const receiver = fixture.startReceiver();

        const client = fixture.sendRawBytes(bytes);
        fixture.clock.advanceTime(REQUEST_TIMEOUT_MS);

        expect(client).toMatchObject({ isClosed: true, reply: '' });
        expect(receiver.statuses).toEqual(['receiving']);
      }),
      { numRuns: 60 },
    );
  });

  it('closes an oversized request at once', () => {
    const { startSender, sendRawBytes } = createStreamFixture();
    startSender();

    const client = sendRawBytes(Buffer.alloc(1_000_000, 'a'));

    expect(client.isClosed).toBe(true);
  });

  it('refuses a viewer past the limit', () => {
    const { startSender, sendRawBytes } = createStreamFixture();
    startSender();
    for (let index = 0; index < MAX_VIEWER_COUNT; index++) {
      sendRawBytes(createRequest());
    }

    expect(sendRawBytes(createRequest()).reply).toMatch(/^HTTP\/1.1 503/);
  });

  it('admits a viewer among many idle connections, of which it keeps few', () => {
    const { network, startSender, sendRawBytes } = createStreamFixture();
    startSender();
    for (let index = 0; index < 100; index++) {
      sendRawBytes(new Uint8Array(0));
    }

    expect(sendRawBytes(createRequest()).reply).toMatch(/^HTTP\/1.1 200/);
    expect(network.countOpenSockets(SENDER_ENDPOINT.host)).toBe(
      MAX_PENDING_COUNT,
    );
  });

  it('leaves no socket or timer behind when it closes', () => {
    const { clock, network, startSender, sendRawBytes } = createStreamFixture();
    const sender = startSender();
    sendRawBytes(createRequest());
    sendRawBytes(new Uint8Array(0));

    sender.close();
    clock.advanceTime(0);

    expect(network.countOpenSockets(SENDER_ENDPOINT.host)).toBe(0);
    expect(clock.getTimerCount()).toBe(0);
  });
});
