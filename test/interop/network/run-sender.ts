/** Serves the quadrant clip on a free port of the given address, and announces it by mDNS. */
import { Bonjour } from 'bonjour-service';
import { buildPeerRecord } from '@/src/libs/stream/peer-record';
import { encodeQuadrantClip } from './quadrant-clip';
import { IDENTITY, serveClip } from './video-support';

serveClip(encodeQuadrantClip(), { host: process.argv[2] }).then(({ port }) => {
  const { type, ...record } = buildPeerRecord(IDENTITY, port, ['syphonHelper']);
  new Bonjour().publish({ ...record, type: type.name });
});
