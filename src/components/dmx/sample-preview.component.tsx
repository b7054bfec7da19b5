import { View, type ViewStyle } from 'react-native';
import { EngineView } from '@/src/components/engine/engine-view.component';
import type { Fixture, SampleLine } from '@/src/types/fixture.type';
import { FixtureSwatch } from './fixture-swatch.component';

const LINE_WIDTH = 4;

function getLineStyle({ orientation, position }: SampleLine): ViewStyle {
  const offset = `${position * 100}%` as const;
  const margin = -position * LINE_WIDTH;
  return orientation === 'horizontal'
    ? { left: 0, right: 0, height: LINE_WIDTH, top: offset, marginTop: margin }
    : {
        top: 0,
        bottom: 0,
        width: LINE_WIDTH,
        left: offset,
        marginLeft: margin,
      };
}

/** The mix, with the line that a bar samples, beside the colors that the fixture shows. */
export function SamplePreview({ fixture }: { fixture: Fixture }) {
  const hasLine = fixture.type === 'ledBar' && fixture.colorSource === 'output';
  return (
    <View className="flex-row items-center rounded-xl bg-background p-2">
      <View className="h-[72px] w-32 overflow-hidden rounded-lg border border-surface-raised bg-black">
        <EngineView target={{ kind: 'master' }} className="flex-1" />
        {hasLine && (
          <View
            className="absolute border border-background bg-typography"
            style={getLineStyle(fixture.sampleLine)}
          />
        )}
      </View>
      <View className="flex-1">
        <FixtureSwatch fixture={fixture} isWide />
      </View>
    </View>
  );
}
