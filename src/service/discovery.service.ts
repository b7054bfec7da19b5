import Zeroconf, { type Service } from 'react-native-zeroconf';
import type { Unsubscribe } from '@/src/types/common.type';
import type {
  DiscoveredService,
  Discovery,
  PublishedService,
  ServiceType,
} from '@/src/types/discovery.type';

/** A service that is found but not yet resolved has only a name. */
function listResolvedServices(services: Service[]): DiscoveredService[] {
  return services
    .filter(service => service.addresses?.length > 0)
    .map(({ name, addresses, port, txt }) => ({
      name,
      address: addresses[0],
      port,
      txt,
    }));
}

function browseServices(
  type: ServiceType,
  listener: (services: DiscoveredService[]) => void,
): Unsubscribe {
  // An instance runs one scan.
  const browser = new Zeroconf();
  browser.scan({ type: type.name, protocol: type.protocol });
  browser.on('update', () =>
    listener(listResolvedServices(Object.values(browser.getServices()))),
  );
  return () => {
    browser.stop();
    browser.removeDeviceListeners();
  };
}

export function createDiscovery(): Discovery {
  const publisher = new Zeroconf();
  /** The library identifies a registration by name, so a name is reused only after its removal. */
  const removalByName = new Map<string, Promise<unknown>>();

  function publishService(service: PublishedService): Unsubscribe {
    const { type, name, port, txt } = service;
    const registration = Promise.resolve(removalByName.get(name))
      .then(() =>
        publisher.publishService({
          type: type.name,
          protocol: type.protocol,
          name,
          port,
          txt,
        }),
      )
      .catch(() => null);
    let isPublished = true;

    return () => {
      if (isPublished) {
        isPublished = false;
        const removal = registration
          .then(result => result && publisher.unpublishService(result.name))
          .catch(() => null);
        removalByName.set(name, removal);
      }
    };
  }

  return {
    publishService,
    browseServices,
    checkLocalNetworkAccess: () =>
      publisher.checkLocalNetworkAccess().catch(() => 'unknown' as const),
  };
}
