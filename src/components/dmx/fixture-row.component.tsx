import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/src/components/ui/list-row.component';
import { computeEndAddress } from '@/src/libs/dmx/fixture';
import type { Fixture } from '@/src/types/fixture.type';
import { FixtureSwatch } from './fixture-swatch.component';

interface FixtureRowProps {
  fixture: Fixture;
  /** The name of a fixture that shares an address with this one. */
  overlapName?: string;
  onPress: (fixtureId: string) => void;
}

export const FixtureRow = memo(function FixtureRow({
  fixture,
  overlapName,
  onPress,
}: FixtureRowProps) {
  const { t } = useTranslation('dmx');
  const lines = [
    t('fixtures.summary', {
      type: t(`types.${fixture.type}`),
      universe: fixture.universe,
      startAddress: fixture.startAddress,
      endAddress: computeEndAddress(fixture),
    }),
    ...(overlapName ? [t('fixtures.overlap', { name: overlapName })] : []),
  ];
  return (
    <ListRow
      left={<FixtureSwatch fixture={fixture} />}
      title={fixture.name}
      subtitle={lines.join('\n')}
      statusColor={overlapName ? 'warning' : undefined}
      hasChevron
      onPress={() => onPress(fixture.id)}
    />
  );
});
