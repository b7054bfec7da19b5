import { Text } from 'react-native';

/** An explanation below the rows of a page section. */
export function SectionHint({ text }: { text: string }) {
  return (
    <Text className="px-4 pt-2 text-[13px] leading-[18px] text-typography-muted">
      {text}
    </Text>
  );
}
