import { Pressable, Text, View } from 'react-native';
import { MAX_FONT_SCALE } from './text-styles';

interface SubTabsProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SubTabs<Value extends string>({
  options,
  value,
  onChange,
}: SubTabsProps<Value>) {
  return (
    <View role="tablist" className="flex-row border-b border-surface-raised">
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className={`h-11 min-w-11 shrink grow items-center justify-center border-b-2 px-1 active:opacity-70 ${isSelected ? 'border-secondary' : 'border-transparent'}`}
          >
            <Text
              numberOfLines={1}
              // With a line height, as in `text-sm`, iOS can shrink text that fits to 4 pt.
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              className={`text-[14px] font-semibold ${isSelected ? 'text-secondary' : 'text-typography-muted'}`}
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
