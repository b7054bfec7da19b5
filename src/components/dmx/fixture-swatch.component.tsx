import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import colors from '@/src/libs/theme/colors.json';
import { useDmxStatusStore } from '@/src/store/useDmxStatusStore';
import type { Fixture } from '@/src/types/fixture.type';

const UNLIT_COLORS = [colors.black];

interface FixtureSwatchProps {
  fixture: Fixture;
  /** Fills the parent's width, in place of a row's icon square. */
  isWide?: boolean;
}

/** The colors that the fixture is showing: a lamp for a par, and segments for a bar. */
export function FixtureSwatch({ fixture, isWide = false }: FixtureSwatchProps) {
  const segmentColors = useDmxStatusStore(
    useShallow(state => state.fixtureColors[fixture.id] ?? UNLIT_COLORS),
  );
  const parClasses = isWide ? 'h-9 w-9' : 'h-8 w-8';
  const barClasses = isWide
    ? 'h-7 w-full gap-0.5'
    : 'h-4 w-full border border-track';

  return (
    <View
      className={`items-center justify-center rounded-xl bg-background ${isWide ? 'h-14 px-3' : 'h-11 w-11 px-0.5'}`}
    >
      <View
        className={`flex-row overflow-hidden ${fixture.type === 'par' ? `rounded-full border-2 border-track ${parClasses}` : `rounded ${barClasses}`}`}
      >
        {segmentColors.map((backgroundColor, segmentIndex) => (
          <View
            key={segmentIndex}
            testID="fixture-segment"
            className="flex-1"
            style={{ backgroundColor }}
          />
        ))}
      </View>
    </View>
  );
}
