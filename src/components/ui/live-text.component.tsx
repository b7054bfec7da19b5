import { TextInput, View, type StyleProp, type TextStyle } from 'react-native';
import Animated, {
  useAnimatedProps,
  type DerivedValue,
} from 'react-native-reanimated';
import { MAX_FONT_SCALE, TABULAR_DIGITS } from './text-styles';

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

interface LiveTextProps {
  text: DerivedValue<string>;
  /** The accessibility label. */
  label: string;
  style?: StyleProp<TextStyle>;
}

/** Text that changes on the UI runtime, with no React render. Only a text input has a settable `text` prop. */
export function LiveText({ text, label, style }: LiveTextProps) {
  const animatedProps = useAnimatedProps(() => ({
    text: text.get(),
    defaultValue: text.get(),
  }));
  return (
    // Android ignores `pointerEvents` on a text input.
    <View pointerEvents="none">
      <AnimatedTextInput
        aria-label={label}
        readOnly
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        animatedProps={animatedProps}
        style={[{ padding: 0 }, TABULAR_DIGITS, style]}
      />
    </View>
  );
}
