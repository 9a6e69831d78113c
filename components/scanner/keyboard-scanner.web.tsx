import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

import type { KeyboardScannerProps } from '@/components/scanner/keyboard-scanner';
import { normalizeScannedCode } from '@/domain/barcode';
import { useIsLocked } from '@/hooks/use-account';

/** A scanner types faster than a person. */
const MAX_KEY_INTERVAL_MS = 120;
const MIN_CODE_LENGTH = 3;

export function KeyboardScanner({ onScan }: KeyboardScannerProps): ReactNode {
  const isFocused = useIsFocused();
  const isLocked = useIsLocked();
  const reportScan = useEffectEvent(onScan);

  useEffect(() => {
    if (!isFocused || isLocked) return;
    let typedText = '';
    let lastKeyTimeMs = 0;

    function handleKey(event: KeyboardEvent): void {
      if (event.target instanceof HTMLInputElement || event.target instanceof HTMLTextAreaElement) return;
      if (event.timeStamp - lastKeyTimeMs > MAX_KEY_INTERVAL_MS) typedText = '';
      lastKeyTimeMs = event.timeStamp;
      if (event.key.length === 1) typedText += event.key;
      if (event.key !== 'Enter' || typedText.length < MIN_CODE_LENGTH) return;
      // Otherwise Enter would also press the button that has the focus.
      event.preventDefault();
      event.stopPropagation();
      reportScan(normalizeScannedCode(typedText));
      typedText = '';
    }

    window.addEventListener('keydown', handleKey, true);
    return () => window.removeEventListener('keydown', handleKey, true);
  }, [isFocused, isLocked]);

  return null;
}
