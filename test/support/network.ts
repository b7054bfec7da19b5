import type { Page } from '@playwright/test';
import { FAKE_PEER } from '@/dev/fakes/network/fake-peer-profile';
import { DEFAULT_STREAM_PORT } from '@/src/libs/stream/stream-protocol';
import type { LaunchState } from './app';
import { createPlayableChannel } from './playables';

export const OWN_ACCESS_CODE = '40719352';

/** A show whose only channel is the fake peer, with `accessCode` remembered for it. */
export function createNetworkShow(accessCode: string): LaunchState {
  const { peerId, name, host } = FAKE_PEER;
  const config = { peerId, name, host, port: DEFAULT_STREAM_PORT };
  const playable = { id: 'network-input', type: 'network', config } as const;
  return {
    channels: [createPlayableChannel(playable)],
    documents: {
      network: {
        accessCode: OWN_ACCESS_CODE,
        rememberedCodes: [{ senderKey: peerId, accessCode }],
      },
    },
  };
}

export async function submitAccessCode(
  page: Page,
  accessCode: string,
): Promise<void> {
  await page.getByRole('textbox', { name: 'Access code' }).fill(accessCode);
  await page.getByRole('button', { name: 'Connect', exact: true }).tap();
}

export async function tapSwitch(page: Page, title: string): Promise<void> {
  await page.getByRole('switch', { name: new RegExp(`^${title}`) }).tap();
}
