import { Pressable, Text, View } from 'react-native';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import { MAX_FONT_SCALE } from './text-styles';

export interface ChipOption<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
  /** Greys the chip. It still takes presses. */
  isDimmed?: boolean;
}

interface ChipsProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly ChipOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice. The chips fill the row and wrap when they do not fit. */
export function Chips<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
}: ChipsProps<Value>) {
  const { isShort } = useScreenLayout();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="-mx-0.5 flex-row flex-wrap"
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={`h-11 min-w-11 grow px-0.5 py-1 active:opacity-70 ${option.isDimmed ? 'opacity-40' : ''}`}
          >
            <View
              className={`grow items-center justify-center rounded-lg px-[3px] ${isSelected ? 'bg-primary' : 'bg-surface-raised'}`}
            >
              <Text
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                className={`font-semibold ${isShort ? 'text-xs' : 'text-[13px]'} ${isSelected ? 'text-background' : 'text-typography-muted'}`}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
