import dgram from 'react-native-udp';
import { createUdp } from '@/src/libs/udp/udp';
import type { Clock } from '@/src/types/platform.type';
import type { Udp } from '@/src/types/udp.type';

export function createUdpService(clock: Clock): Udp {
  // `reusePort` is omitted because iOS treats `false` as true.
  return createUdp(
    () => dgram.createSocket({ type: 'udp4' }),
    clock.setTimeout,
  );
}
