import Toast from 'react-native-toast-message';

import type { Hue } from '@/constants/colors';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

export type Message = { text: string; hue?: Hue; action?: { label: string; onPress: () => void } };

export function showMessage(message: Message): void {
  const needsAttention = message.action !== undefined || message.hue !== undefined;
  Toast.show({
    type: 'message',
    props: message,
    visibilityTime: needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
}

export function hideMessage(): void {
  Toast.hide();
}
