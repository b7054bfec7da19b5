import '@/src/locales/i18n';
import { MAX_UNIVERSE_COUNT } from '@/src/libs/dmx/fixture';
import type { Fixture } from '@/src/types/fixture.type';
import { createTestFixture } from '@/test/support/dmx';
import {
  createFixtureFormSchema,
  fixtureSchema,
  type FixtureFormValues,
} from './fixture.schema';

const VALUES: FixtureFormValues = {
  name: 'Par',
  type: 'par',
  layout: 'rgb',
  universe: '0',
  startAddress: '1',
  segmentCount: '1',
  channelCount: '3',
};

function listErrors(
  changes: Partial<FixtureFormValues>,
  otherFixtures: Fixture[] = [],
): string[] {
  const schema = createFixtureFormSchema(otherFixtures);
  const issues = schema.safeParse({ ...VALUES, ...changes }).error?.issues;
  return (issues ?? []).map(({ path, message }) => `${path}: ${message}`);
}

it('accepts a fixture that ends at address 512 of the last universe', () => {
  expect(listErrors({ universe: '32767', startAddress: '510' })).toEqual([]);
});

it('refuses a fixture that runs past address 512, with the reason', () => {
  expect(listErrors({ startAddress: '511' })).toEqual([
    'startAddress: Ends at 513, past address 512. Start at 510 or lower.',
  ]);
});

it.each(['32768', '-1', '1.5', '1e2', ''])(
  'refuses universe "%s"',
  universe => {
    expect(listErrors({ universe })).toEqual(['universe: Enter 0 to 32767.']);
  },
);

it('refuses start address 0', () => {
  expect(listErrors({ startAddress: '0' })).toEqual([
    'startAddress: Enter 1 to 512.',
  ]);
});

it('refuses fewer channels than the segments need', () => {
  expect(listErrors({ type: 'ledBar', segmentCount: '8' })).toEqual([
    'channelCount: This layout needs at least 24.',
  ]);
});

it('refuses a blank name', () => {
  expect(listErrors({ name: '  ' })).toEqual(['name: Give this light a name.']);
});

it('refuses one universe more than the limit', () => {
  const fixtures = Array.from({ length: MAX_UNIVERSE_COUNT }, (_, universe) =>
    createTestFixture({ universe }),
  );

  expect(listErrors({ universe: '99' }, fixtures)).toEqual([
    expect.stringContaining('up to 16 universes'),
  ]);
});

it('restores a stored fixture unchanged', () => {
  const fixture = createTestFixture();

  expect(fixtureSchema.parse(JSON.parse(JSON.stringify(fixture)))).toEqual(
    fixture,
  );
});
