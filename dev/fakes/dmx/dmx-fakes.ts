import { createDeviceSetting } from '@/dev/fakes/core/device-setting';
import type { FakeGroup } from '@/dev/fakes/fake-group.type';
import { fakeUdpNetwork } from '@/dev/fakes/midi/fake-udp';
import type { PurchaseResult } from '@/src/types/billing.type';
import type { DmxServices } from '@/src/types/dmx.type';
import { createFakeArtNetNode } from './fake-artnet-node';
import { createFakeBilling } from './fake-billing';

export function createDmxFakes() {
  const billing = createFakeBilling(createDeviceSetting('premium', false));

  return {
    services: { billing },
    controls: { billing, node: createFakeArtNetNode(fakeUdpNetwork) },
    panelControls: [
      {
        kind: 'choice',
        label: 'Purchase result',
        options: ['success', 'cancelled', 'failed', 'pending'],
        initialValue: 'success',
        onChange: result => billing.setPurchaseResult(result as PurchaseResult),
      },
      {
        kind: 'choice',
        label: 'App store',
        options: ['online', 'offline'],
        initialValue: 'online',
        onChange: state => billing.setOnline(state === 'online'),
      },
      {
        kind: 'button',
        label: 'Approve premium',
        onPress: () => billing.changeEntitlement(true),
      },
      {
        kind: 'button',
        label: 'Refund premium',
        onPress: () => billing.changeEntitlement(false),
      },
    ],
  } satisfies FakeGroup<DmxServices>;
}
