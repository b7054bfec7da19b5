// Invites the listener at ADDRESS:5004 with rtpmidi. Each input line is a JSON array
// of MIDI messages, which leave in one packet.
const readline = require('node:readline');
const { Session } = require('rtpmidi');

const NAME = 'Interop initiator';
const [address] = process.argv.slice(2);
const session = new Session(6004, NAME, NAME, undefined, false);

session.on('ready', () => session.connect({ address, port: 5004 }));
session.on('streamRemoved', () => console.log('disconnected'));
session.on('streamAdded', ({ stream }) => {
  // rtpmidi drops every message until clock synchronization has finished.
  const timer = setInterval(() => {
    if (stream.latency !== null && stream.timeDifference !== null) {
      clearInterval(timer);
      console.log(`synchronized with ${stream.name}`);
    }
  }, 20);

  readline.createInterface(process.stdin).on('line', line => {
    const commands = JSON.parse(line).map(bytes => ({
      deltaTime: 0,
      data: Buffer.from(bytes),
    }));
    stream.sendMessage({ timestamp: session.now(), commands });
  });
});
session.start();
