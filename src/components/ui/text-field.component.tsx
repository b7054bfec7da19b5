import { useState, type Ref } from 'react';
import { Text, TextInput, View, type TextInputProps } from 'react-native';
import colors from '@/src/libs/theme/colors.json';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Shown below the field, in place of `hint`. */
  error?: string;
  hint?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  className = '',
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const idleBorderClass = isFocused ? 'border-primary' : 'border-track';
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text className="text-[13px] font-semibold text-typography-muted">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        disableFullscreenUI
        placeholderTextColor={colors['typography-muted']}
        selectionColor={colors.primary}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        className={`rounded-xl border bg-background px-3 py-2.5 text-[16px] text-typography ${inputProps.multiline ? 'min-h-20' : 'min-h-11'} ${error ? 'border-warning' : idleBorderClass}`}
        {...inputProps}
      />
      {error ? (
        <Text role="alert" className="text-[13px] text-warning">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text className="text-[13px] text-typography-muted">{hint}</Text>
      ) : null}
    </View>
  );
}
