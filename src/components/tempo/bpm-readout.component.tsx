import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, Text, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { TABULAR_DIGITS } from '@/src/components/ui/text-styles';
import { useServices } from '@/src/hooks/useServices';
import { tapTempo } from '@/src/store/tempo.actions';
import { selectBpmText, useTempoStore } from '@/src/store/useTempoStore';
import { BeatDots } from './beat-dots.component';

/** Below this width the beat dots replace the caption. */
const MIN_CAPTION_WIDTH = 128;
/** The readout has two lines in a fixed height. */
const MAX_FONT_SCALE = 1.15;

/** Shows the tempo and the beat. It is also the tap tempo pad, which acts on touch-down. */
export function BpmReadout() {
  const { t } = useTranslation('tempo');
  const { clock, haptics } = useServices();
  const bpmText = useTempoStore(selectBpmText);
  const bpmSource = useTempoStore(state => state.bpmSource);
  const [hasCaption, setHasCaption] = useState(true);

  function handleTap(timeMs: number) {
    tapTempo(timeMs);
    haptics.playFeedback('tap');
  }

  // Timed on the UI runtime, so a busy JavaScript thread does not skew the tempo.
  const { getTimeMs } = clock;
  const tapGesture = useTapGesture({
    onBegin: () => {
      'worklet';
      scheduleOnRN(handleTap, getTimeMs());
    },
  });

  return (
    <GestureDetector gesture={tapGesture}>
      <Pressable
        role="button"
        aria-label={t('readout.label', { bpm: bpmText })}
        accessibilityHint={t('readout.hint')}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => handleTap(getTimeMs())}
        onLayout={({ nativeEvent }) =>
          setHasCaption(nativeEvent.layout.width >= MIN_CAPTION_WIDTH)
        }
        className={`h-11 rounded-xl bg-surface active:bg-track ${hasCaption ? 'flex-row items-center justify-between px-3' : 'items-center justify-center gap-1'}`}
      >
        <View>
          <Text
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className="text-[19px] font-bold leading-[22px] text-typography"
            style={TABULAR_DIGITS}
          >
            {bpmText}
          </Text>
          {hasCaption && (
            <Text
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              className="text-[11px] leading-[14px] text-typography-muted"
            >
              {t(`readout.${bpmSource}`)}
            </Text>
          )}
        </View>
        <BeatDots dotSize={7} />
      </Pressable>
    </GestureDetector>
  );
}
