import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { IconButton } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { MAX_FONT_SCALE } from '@/components/ui/text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { TEXT_VARIANTS } from '@/constants/typography';
import { LIMITS } from '@/domain/limits';
import { usePalette } from '@/providers/palette-provider';

export function useInputFrame(state: 'idle' | 'focused' | 'invalid'): StyleProp<ViewStyle> {
  const palette = usePalette();
  const borderColor = { idle: palette.fieldOutline, focused: palette.action, invalid: palette.hues.red.text }[
    state
  ];
  return [
    styles.frame,
    { backgroundColor: palette.inset, borderColor, outlineColor: borderColor },
    state !== 'idle' && styles.emphasized,
  ];
}

export type InputProps = TextInputProps & {
  label: string;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
};

export function Input({ label, isInvalid, leading, trailing, onFocus, ...props }: InputProps): ReactNode {
  const palette = usePalette();
  const [focusState, setFocusState] = useState<'idle' | 'focused'>('idle');
  return (
    <View style={useInputFrame(isInvalid ? 'invalid' : focusState)}>
      {leading}
      <TextInput
        aria-label={label}
        autoComplete="off"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={palette.secondaryText}
        cursorColor={palette.action}
        onFocus={(event) => {
          setFocusState('focused');
          onFocus?.(event);
        }}
        onBlur={() => setFocusState('idle')}
        {...props}
        style={[styles.input, props.multiline && styles.multiline, { color: palette.text }, props.style]}
      />
      {trailing}
    </View>
  );
}

type SearchInputProps = {
  label: string;
  value: string;
  onChange: (value: string) => void;
  onSubmit?: (text: string) => void;
};

export function SearchInput({ label, value, onChange, onSubmit }: SearchInputProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Input
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      onSubmitEditing={(event) => onSubmit?.(event.nativeEvent.text)}
      maxLength={LIMITS.nameLength}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      leading={<Icon name="magnify" size={22} />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            color="secondaryText"
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE + 2,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  emphasized: { outlineWidth: 1, outlineStyle: 'solid' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 0,
    paddingRight: SPACING.xs,
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 72, paddingVertical: SPACING.md, textAlignVertical: 'top' },
});
