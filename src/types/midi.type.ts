import type { Discovery } from './discovery.type';
import type { Udp } from './udp.type';

export interface MidiServices {
  discovery: Discovery;
  udp: Udp;
}
