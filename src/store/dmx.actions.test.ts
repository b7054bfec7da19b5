import '@/src/locales/i18n';
import { MAX_FIXTURE_COUNT, suggestPatch } from '@/src/libs/dmx/fixture';
import { createTestFixture } from '@/test/support/dmx';
import { addFixture, deleteFixture } from './dmx.actions';
import { selectFixtureSliders, useDmxStore } from './useDmxStore';
import { useNoticeStore } from './useNoticeStore';

it('puts a deleted fixture back at its index on undo', () => {
  const fixtures = [createTestFixture(), createTestFixture()];
  useDmxStore.setState({ fixtures });
  deleteFixture(fixtures[0].id);
  expect(useDmxStore.getState().fixtures).toEqual([fixtures[1]]);

  useNoticeStore.getState().notice?.action?.onPress();

  expect(useDmxStore.getState().fixtures).toEqual(fixtures);
});

it('refuses a fixture past the limit with a notice', () => {
  useDmxStore.setState({
    fixtures: Array(MAX_FIXTURE_COUNT).fill(createTestFixture()),
  });

  addFixture(suggestPatch([], 'Extra'));

  expect(useDmxStore.getState().fixtures).toHaveLength(MAX_FIXTURE_COUNT);
  expect(useNoticeStore.getState().notice?.message).toContain('up to 200');
});

it.each([
  ['sliders', ['par/red']],
  ['output', []],
] as const)(
  'with color source %s, modulates the sliders %j',
  (colorSource, expectedKeys) => {
    const fixture = createTestFixture({ id: 'par', colorSource });
    fixture.sliders.red.modulation = {
      source: 'audio',
      audioBand: 'low',
      gain: 1,
    };
    useDmxStore.setState({ fixtures: [fixture] });

    const sliders = selectFixtureSliders(useDmxStore.getState());

    expect(Object.keys(sliders)).toEqual(expectedKeys);
  },
);
