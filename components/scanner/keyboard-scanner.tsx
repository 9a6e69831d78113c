import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, type ReactNode } from 'react';
import { Keyboard, StyleSheet, TextInput } from 'react-native';

import { normalizeScannedCode } from '@/domain/barcode';
import { useIsLocked } from '@/hooks/use-account';

export type KeyboardScannerProps = { onScan: (code: string) => void };

/** A USB or Bluetooth scanner types its code and Enter. A phone delivers keys only to a focused input. */
export function KeyboardScanner({ onScan }: KeyboardScannerProps): ReactNode {
  const inputRef = useRef<TextInput>(null);
  const isLocked = useIsLocked();

  useFocusEffect(
    useCallback(() => {
      if (isLocked) return;
      const focusInput = (): void => inputRef.current?.focus();
      focusInput();
      const subscription = Keyboard.addListener('keyboardDidHide', focusInput);
      return () => {
        subscription.remove();
        inputRef.current?.blur();
      };
    }, [isLocked]),
  );

  return (
    <TextInput
      ref={inputRef}
      testID="keyboard-scanner"
      aria-hidden
      caretHidden
      autoCorrect={false}
      autoCapitalize="none"
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      onSubmitEditing={({ nativeEvent }) => {
        inputRef.current?.clear();
        const code = normalizeScannedCode(nativeEvent.text);
        if (code !== '') onScan(code);
      }}
      style={styles.hidden}
    />
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
