import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

interface SectionHeaderProps {
  title: string;
  /** False inside a panel or sheet, which has its own horizontal padding. */
  isInset?: boolean;
  right?: ReactNode;
}

export function SectionHeader({
  title,
  isInset = true,
  right,
}: SectionHeaderProps) {
  return (
    <View
      className={`flex-row items-center justify-between gap-3 ${isInset ? 'px-4 pb-2 pt-5' : 'pb-1 pt-3'}`}
    >
      <Text
        role="heading"
        className="shrink text-xs font-bold uppercase tracking-[0.6px] text-typography-muted"
      >
        {title}
      </Text>
      {right}
    </View>
  );
}
