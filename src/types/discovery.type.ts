import type { Unsubscribe } from './common.type';

/** `{ name: 'beamdeck', protocol: 'tcp' }` is `_beamdeck._tcp`. iOS requires each type in `NSBonjourServices`. */
export interface ServiceType {
  name: string;
  protocol: 'tcp' | 'udp';
}

export interface PublishedService {
  type: ServiceType;
  /** Unique among this app's services of all types. The system renames it on a collision with another device. */
  name: string;
  port: number;
  txt: Record<string, string>;
}

export interface DiscoveredService {
  name: string;
  /** IPv4 where the service has one. */
  address: string;
  port: number;
  txt: Record<string, string>;
}

export type LocalNetworkAccess = 'granted' | 'denied' | 'unknown';

/** Bonjour/mDNS. A failure publishes or finds nothing; `checkLocalNetworkAccess` tells the usual cause. */
export interface Discovery {
  publishService(service: PublishedService): Unsubscribe;
  /**
   * Reports the whole list after each change. It includes this device's own services,
   * and can keep a peer that lost power for minutes.
   */
  browseServices(
    type: ServiceType,
    listener: (services: DiscoveredService[]) => void,
  ): Unsubscribe;
  /** Shows the system's prompt on first use. */
  checkLocalNetworkAccess(): Promise<LocalNetworkAccess>;
}
