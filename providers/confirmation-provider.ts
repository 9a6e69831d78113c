import { createRequiredContext } from '@/providers/required-context';

export type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
};

/** The hook returns a function that opens the confirmation dialog. */
export const [ConfirmationProvider, useConfirmation] =
  createRequiredContext<(confirmation: Confirmation) => void>('ConfirmationProvider');
