import { Pressable, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

const THUMB_TRAVEL = 18;

/** The drawing alone, for a row that is itself the switch. */
export function SwitchIndicator({ value }: { value: boolean }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 140 }) },
    ],
  }));
  return (
    <View
      className={`h-[26px] w-11 rounded-full p-[3px] ${value ? 'bg-primary' : 'bg-track'}`}
    >
      <Animated.View style={[{ width: 20 }, thumbStyle]}>
        <View className="h-5 w-5 rounded-full bg-typography" />
      </Animated.View>
    </View>
  );
}

interface SwitchProps {
  /** The accessibility label. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Switch({ label, value, onChange }: SwitchProps) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="h-11 justify-center active:opacity-70"
    >
      <SwitchIndicator value={value} />
    </Pressable>
  );
}
