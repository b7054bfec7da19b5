import { t } from 'i18next';
import { produce } from 'immer';
import { createFixture, MAX_FIXTURE_COUNT } from '@/src/libs/dmx/fixture';
import { MAX_NODE_COUNT } from '@/src/schema/dmx-node.schema';
import type {
  Fixture,
  FixturePatch,
  FixtureSliderName,
} from '@/src/types/fixture.type';
import type { SliderRef } from '@/src/types/slider.type';
import { useDmxStore, type DmxState } from './useDmxStore';
import { showNotice } from './useNoticeStore';

function editRig(recipe: (draft: DmxState) => void): void {
  useDmxStore.setState(state => produce(state, recipe));
}

function editFixture(fixtureId: string, recipe: (fixture: Fixture) => void) {
  editRig(({ fixtures }) =>
    fixtures.filter(({ id }) => id === fixtureId).forEach(recipe),
  );
}

/** Returns whether another fixture fits, and shows a notice if not. */
export function checkFixtureLimit(): boolean {
  const isAllowed = useDmxStore.getState().fixtures.length < MAX_FIXTURE_COUNT;
  if (!isAllowed) {
    showNotice({
      tone: 'warning',
      message: t('dmx:errors.tooManyFixtures', { max: MAX_FIXTURE_COUNT }),
    });
  }
  return isAllowed;
}

function insertFixture(fixture: Fixture, fixtureIndex: number): void {
  if (checkFixtureLimit()) {
    editRig(({ fixtures }) => {
      fixtures.splice(fixtureIndex, 0, fixture);
    });
  }
}

export function addFixture(patch: FixturePatch): void {
  insertFixture(createFixture(patch), useDmxStore.getState().fixtures.length);
}

export function updateFixture(
  fixtureId: string,
  changes: Partial<Omit<Fixture, 'id' | 'sliders'>>,
): void {
  editFixture(fixtureId, fixture => Object.assign(fixture, changes));
}

export function updateFixtureSlider(
  fixtureId: string,
  sliderName: FixtureSliderName,
  patch: Partial<SliderRef>,
): void {
  editFixture(fixtureId, ({ sliders }) =>
    Object.assign(sliders[sliderName], patch),
  );
}

/** Shows a notice that offers to undo the deletion. */
export function deleteFixture(fixtureId: string): void {
  const { fixtures } = useDmxStore.getState();
  const fixtureIndex = fixtures.findIndex(({ id }) => id === fixtureId);
  if (fixtureIndex < 0) {
    return;
  }
  const fixture = fixtures[fixtureIndex];
  useDmxStore.setState({
    fixtures: fixtures.filter(other => other !== fixture),
  });
  showNotice({
    tone: 'info',
    message: t('dmx:fixtures.deleted', { name: fixture.name }),
    action: {
      label: t('common:undo'),
      onPress: () => {
        if (
          !useDmxStore.getState().fixtures.some(({ id }) => id === fixtureId)
        ) {
          insertFixture(fixture, fixtureIndex);
        }
      },
    },
  });
}

export function addNode(address: string): void {
  const { nodeAddresses } = useDmxStore.getState();
  if (nodeAddresses.length >= MAX_NODE_COUNT) {
    showNotice({
      tone: 'warning',
      message: t('dmx:errors.tooManyNodes', { max: MAX_NODE_COUNT }),
    });
  } else if (!nodeAddresses.includes(address)) {
    useDmxStore.setState({ nodeAddresses: [...nodeAddresses, address] });
  }
}

export function removeNode(address: string): void {
  useDmxStore.setState(({ nodeAddresses }) => ({
    nodeAddresses: nodeAddresses.filter(other => other !== address),
  }));
}

export function setDmxOutputOn(isOutputOn: boolean): void {
  useDmxStore.setState({ isOutputOn });
}
