import { startArtNetDmx } from '@/src/libs/artnet/artnet-dmx';
import { readFixtureColors } from '@/src/libs/dmx/fixture-colors';
import { createUniverseRenderer } from '@/src/libs/dmx/universe-renderer';
import { useBillingStore } from '@/src/store/useBillingStore';
import {
  IDLE_DMX_STATUS,
  useDmxStatusStore,
} from '@/src/store/useDmxStatusStore';
import { selectIsRigActive, useDmxStore } from '@/src/store/useDmxStore';
import type { Unsubscribe } from '@/src/types/common.type';
import type { Dmx, DmxSample, UniverseData } from '@/src/types/dmx.type';
import type { Fixture } from '@/src/types/fixture.type';
import type { Services } from '@/src/types/services.type';

const COLOR_PREVIEW_INTERVAL_MS = 100;

export type DmxConnectionServices = Pick<
  Services,
  'appLifecycle' | 'clock' | 'udp'
>;

export interface DmxConnection {
  writeSample(sample: DmxSample): void;
  disconnect: Unsubscribe;
}

/** The socket is open only while there is something to send or the page looks for nodes. */
function isSocketNeeded(): boolean {
  return (
    useBillingStore.getState().premium &&
    (selectIsRigActive(useDmxStore.getState()) ||
      useDmxStatusStore.getState().isPageVisible)
  );
}

function publishColors(fixtures: Fixture[], universes: UniverseData): void {
  const fixtureColors: Record<string, string[]> = {};
  for (const fixture of fixtures) {
    const channels = universes.get(fixture.universe);
    if (channels) {
      fixtureColors[fixture.id] = readFixtureColors(fixture, channels);
    }
  }
  useDmxStatusStore.setState({ fixtureColors });
}

/** Turns output samples into Art-Net packets and live colors, as the stores direct. */
export function connectDmx({
  appLifecycle,
  clock,
  udp,
}: DmxConnectionServices): DmxConnection {
  let dmx: Dmx | null = null;
  let renderUniverses = createUniverseRenderer(useDmxStore.getState().fixtures);
  let lastPreviewTimeMs = -Infinity;

  function stopDmx(): void {
    dmx?.stop();
    dmx = null;
    useDmxStatusStore.setState(IDLE_DMX_STATUS);
  }

  function updateSocket(): void {
    if (isSocketNeeded() && !dmx) {
      dmx = startArtNetDmx({
        udp,
        clock,
        onStatus: status => useDmxStatusStore.setState(status),
      });
      dmx.setNodeAddresses(useDmxStore.getState().nodeAddresses);
      dmx.setScanning(useDmxStatusStore.getState().isPageVisible);
    } else if (!isSocketNeeded() && dmx) {
      stopDmx();
    }
  }

  function writeSample(sample: DmxSample): void {
    const { fixtures, isOutputOn } = useDmxStore.getState();
    const universes = renderUniverses(sample);
    if (isOutputOn) {
      dmx?.writeUniverses(universes);
    }
    const timeMs = clock.getTimeMs();
    if (
      useDmxStatusStore.getState().isPageVisible &&
      timeMs - lastPreviewTimeMs >= COLOR_PREVIEW_INTERVAL_MS
    ) {
      lastPreviewTimeMs = timeMs;
      publishColors(fixtures, universes);
    }
  }

  const subscriptions = [
    useBillingStore.subscribe(updateSocket),
    useDmxStore.subscribe((state, previous) => {
      if (state.fixtures !== previous.fixtures) {
        renderUniverses = createUniverseRenderer(state.fixtures);
      }
      if (state.nodeAddresses !== previous.nodeAddresses) {
        dmx?.setNodeAddresses(state.nodeAddresses);
      }
      updateSocket();
      if (!state.isOutputOn || state.fixtures.length === 0) {
        dmx?.writeUniverses(new Map());
      }
    }),
    useDmxStatusStore.subscribe((state, previous) => {
      if (state.isPageVisible !== previous.isPageVisible) {
        dmx?.setScanning(state.isPageVisible);
        updateSocket();
      }
    }),
    appLifecycle.onForegroundChange(isForeground => {
      if (isForeground) {
        dmx?.reopenSocket();
      }
    }),
    stopDmx,
  ];
  updateSocket();

  return {
    writeSample,
    disconnect: () => subscriptions.forEach(unsubscribe => unsubscribe()),
  };
}
