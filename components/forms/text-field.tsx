import { useFormikContext } from 'formik';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';

import { Field, useFormField, type FieldProps } from '@/components/forms/field';
import { IconButton } from '@/components/ui/button';
import { ChoiceChips } from '@/components/ui/chips';
import { Input, type InputProps } from '@/components/ui/input';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { CURRENCIES } from '@/domain/currencies';
import { LIMITS } from '@/domain/limits';
import { useWorkspace } from '@/providers/store-provider';
import { PIN_DIGIT_COUNT } from '@/services/account/unlock-secrets';

const MAX_SUGGESTION_COUNT = 20;
/** A modal takes the focus while it opens, so a field inside it asks afterwards. */
const AUTO_FOCUS_DELAY_MS = 80;

type TextFieldProps = FieldProps & Omit<InputProps, 'value'> & { suggestions?: string[] };

export function TextField({
  name,
  label,
  hint,
  isRequired,
  suggestions = [],
  autoFocus,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { value, setValue, error } = useFormField<string>(name);
  const { errors, isSubmitting, submitCount, touched, setFieldTouched } = useFormikContext();
  const inputRef = useRef<TextInput>(null);

  const focusIfFormUntouched = useEffectEvent(() => {
    if (Object.keys(touched).length === 0) inputRef.current?.focus();
  });
  useEffect(() => {
    if (!autoFocus) return;
    const timer = setTimeout(() => focusIfFormUntouched(), AUTO_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [autoFocus]);

  // Focusing the first refused field also scrolls to it.
  const focusIfFirstInvalid = useEffectEvent(() => {
    if (Object.keys(errors)[0] === name) inputRef.current?.focus();
  });
  useEffect(() => {
    if (submitCount > 0 && !isSubmitting) focusIfFirstInvalid();
  }, [submitCount, isSubmitting]);

  const options = suggestions
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((suggestion) => ({ value: suggestion, label: suggestion }));
  return (
    <Field name={name} label={label} hint={hint} isRequired={isRequired}>
      <Input
        ref={inputRef}
        label={label}
        value={value}
        onChangeText={setValue}
        onFocus={() => void setFieldTouched(name, true, false)}
        // A refused value must keep the focus. The browser build does not know `submitBehavior`.
        blurOnSubmit={inputProps.onSubmitEditing ? false : undefined}
        isInvalid={error !== undefined}
        {...inputProps}
      />
      {options.length > 0 && (
        <ChoiceChips layout="scroll" label={label} options={options} value={value} onChange={setValue} />
      )}
    </Field>
  );
}

export function NumberField({ suffix, ...props }: TextFieldProps & { suffix?: string }): ReactNode {
  const trailing = suffix ? (
    <Text color="secondaryText" numberOfLines={1} style={styles.suffix}>
      {suffix}
    </Text>
  ) : null;
  return <TextField inputMode="decimal" selectTextOnFocus maxLength={24} trailing={trailing} {...props} />;
}

export function MoneyField(props: TextFieldProps): ReactNode {
  return <NumberField suffix={CURRENCIES[useWorkspace().store.currency].symbol} {...props} />;
}

export function PasswordField(props: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const toggle = (
    <IconButton
      icon={isRevealed ? 'eye-off' : 'eye'}
      label={isRevealed ? t('common.hide') : t('common.show')}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );
  return (
    <TextField
      secureTextEntry={!isRevealed}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={toggle}
      {...props}
    />
  );
}

export function NewPasswordField(props: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <PasswordField
      hint={t('validation.tooShort', { minimum: LIMITS.minPasswordLength })}
      autoComplete="new-password"
      {...props}
    />
  );
}

export function PinField(props: TextFieldProps): ReactNode {
  return (
    <TextField secureTextEntry inputMode="numeric" maxLength={PIN_DIGIT_COUNT} selectTextOnFocus {...props} />
  );
}

const styles = StyleSheet.create({
  suffix: { flexShrink: 0, maxWidth: '45%', paddingRight: SPACING.md },
});
