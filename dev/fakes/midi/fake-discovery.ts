import { createSignal } from '@/src/libs/events/signal';
import type {
  DiscoveredService,
  Discovery,
  LocalNetworkAccess,
  PublishedService,
  ServiceType,
} from '@/src/types/discovery.type';
import type { Unsubscribe } from '@/src/types/common.type';

export const LOCAL_ADDRESS = '192.0.2.10';

type AddressedService = PublishedService & { address: string };

export interface FakeDiscovery extends Discovery {
  /** Another device's service appears until the returned function is called. */
  addRemoteService(service: AddressedService): Unsubscribe;
  listServices(type: ServiceType): DiscoveredService[];
  setLocalNetworkAccess(access: LocalNetworkAccess): void;
}

export function createFakeDiscovery(): FakeDiscovery {
  const services = new Set<AddressedService>();
  const servicesChange = createSignal();
  let access: LocalNetworkAccess = 'granted';

  function addService(service: AddressedService): Unsubscribe {
    services.add(service);
    servicesChange.emit();
    return () => {
      services.delete(service);
      servicesChange.emit();
    };
  }

  function listServices(type: ServiceType): DiscoveredService[] {
    return [...services]
      .filter(service => access !== 'denied' && service.type.name === type.name)
      .map(({ name, address, port, txt }) => ({ name, address, port, txt }));
  }

  return {
    listServices,
    addRemoteService: addService,
    publishService: service =>
      addService({ ...service, address: LOCAL_ADDRESS }),
    browseServices(type, listener) {
      const reportServices = () => listener(listServices(type));
      reportServices();
      return servicesChange.addListener(reportServices);
    },
    checkLocalNetworkAccess: async () => access,
    setLocalNetworkAccess(nextAccess) {
      access = nextAccess;
      servicesChange.emit();
    },
  };
}

/** The preview's one local network. */
export const fakeDiscovery = createFakeDiscovery();
