import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ZodNumber } from 'zod';
import { TextField } from '@/src/components/ui/text-field.component';
import { parseDigits } from '@/src/libs/text/parse-digits';

interface MidiNumberFieldProps {
  label: string;
  schema: ZodNumber;
  value: number;
  /** Called only with values that `schema` accepts. */
  onChange: (value: number) => void;
}

export function MidiNumberField({
  label,
  schema,
  value,
  onChange,
}: MidiNumberFieldProps) {
  const { t } = useTranslation('midi');
  const [typedText, setTypedText] = useState<string | null>(null);
  const text = typedText ?? String(value);
  const result = schema.safeParse(parseDigits(text));
  const range = { min: schema.minValue, max: schema.maxValue };

  function changeText(nextText: string) {
    setTypedText(nextText);
    const nextResult = schema.safeParse(parseDigits(nextText));
    if (nextResult.success) {
      onChange(nextResult.data);
    }
  }

  return (
    <TextField
      label={label}
      value={text}
      error={result.success ? undefined : t('learn.range', range)}
      inputMode="numeric"
      returnKeyType="done"
      maxLength={3}
      selectTextOnFocus
      onChangeText={changeText}
      onBlur={() => setTypedText(null)}
      className="flex-1"
    />
  );
}
