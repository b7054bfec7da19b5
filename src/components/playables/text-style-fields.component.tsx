import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Chips } from '@/src/components/ui/chips.component';
import { SectionHeader } from '@/src/components/ui/section-header.component';
import {
  TEXT_COLORS,
  TEXT_FONTS,
  type TextStyle,
} from '@/src/libs/playable/text-style';

const COLOR_NAMES = Object.keys(TEXT_COLORS) as (keyof typeof TEXT_COLORS)[];

function FontField() {
  const { field } = useController<TextStyle>({ name: 'font' });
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
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
}

function ColorField() {
  const { field } = useController<TextStyle>({ name: 'color' });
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
              aria-checked={color === field.value}
              onPress={() => field.onChange(color)}
              className={`h-11 w-11 items-center justify-center rounded-full border-2 active:opacity-70 ${color === field.value ? 'border-secondary' : 'border-transparent'}`}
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

/** Edits `font` and `color` of the enclosing `FormProvider`. */
export function TextStyleFields() {
  return (
    <>
      <FontField />
      <ColorField />
    </>
  );
}
