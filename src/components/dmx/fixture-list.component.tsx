import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/src/components/ui/empty-state.component';
import { SectionHeader } from '@/src/components/ui/section-header.component';
import { findOverlaps } from '@/src/libs/dmx/fixture';
import { useDmxStore } from '@/src/store/useDmxStore';
import { FixtureRow } from './fixture-row.component';
import { FixtureSheet } from './fixture-sheet.component';

export function FixtureList({ onAddFixture }: { onAddFixture: () => void }) {
  const { t } = useTranslation('dmx');
  const fixtures = useDmxStore(state => state.fixtures);
  const [openFixtureId, setOpenFixtureId] = useState<string | null>(null);
  const openFixture = fixtures.find(({ id }) => id === openFixtureId);

  if (fixtures.length === 0) {
    return (
      <View className="grow">
        <EmptyState
          icon="spotlight-beam"
          title={t('fixtures.emptyTitle')}
          hint={t('fixtures.emptyHint')}
          action={{ label: t('fixtures.add'), onPress: onAddFixture }}
        />
      </View>
    );
  }
  return (
    <>
      <SectionHeader title={t('fixtures.title')} />
      {fixtures.map(fixture => (
        <FixtureRow
          key={fixture.id}
          fixture={fixture}
          overlapName={findOverlaps(fixture, fixtures)[0]?.name}
          onPress={setOpenFixtureId}
        />
      ))}
      {openFixture && (
        <FixtureSheet
          fixture={openFixture}
          otherFixtures={fixtures.filter(fixture => fixture !== openFixture)}
          onClose={() => setOpenFixtureId(null)}
        />
      )}
    </>
  );
}
