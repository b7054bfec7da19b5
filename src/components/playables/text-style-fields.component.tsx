import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Chips } from '@/src/components/ui/chips.component';
import { SectionHeader } from '@/src/components/ui/section-header.component';
import { TEXT_COLORS, TEXT_FONTS } from '@/src/libs/playable/text-style';

const COLOR_NAMES = Object.keys(TEXT_COLORS) as (keyof typeof TEXT_COLORS)[];

interface FieldProps {
  value: string;
  onChange: (value: string) => void;
}

export function FontField({ value, onChange }: FieldProps) {
  const { t } = useTranslation('playables');
  return (
    <>
      <SectionHeader title={t('style.font')} isInset={false} />
      <Chips<string>
        label={t('style.font')}
        options={TEXT_FONTS.map(font => ({
          value: font,
          label: t(`style.fonts.${font}`),
        }))}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

export function ColorField({ value, onChange }: FieldProps) {
  const { t } = useTranslation('playables');
  return (
    <>
      <SectionHeader title={t('style.color')} isInset={false} />
      <View
        role="radiogroup"
        aria-label={t('style.color')}
        className="flex-row flex-wrap"
      >
        {COLOR_NAMES.map(colorName => {
          const color = TEXT_COLORS[colorName];
          return (
            <Pressable
              key={colorName}
              role="radio"
              aria-label={t(`style.colors.${colorName}`)}
              aria-checked={color === value}
              onPress={() => onChange(color)}
              className={`h-11 w-11 items-center justify-center rounded-full border-2 active:opacity-70 ${color === value ? 'border-secondary' : 'border-transparent'}`}
            >
              <View
                className="h-8 w-8 rounded-full border border-track"
                style={{ backgroundColor: color }}
              />
            </Pressable>
          );
        })}
      </View>
    </>
  );
}
