import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/lib/describe-error';
import { showMessage } from '@/providers/messages';

export type Action<Input> = { run: (input: Input) => void; isRunning: boolean };

/** Runs `task` for a tap. Taps are ignored while it runs, and a failure shows a message. */
export function useAction<Input = void>(
  task: (input: Input) => Promise<unknown>,
  failureText?: string,
): Action<Input> {
  const { t } = useTranslation();
  // A ref, because two taps can both arrive before the next render.
  const isRunningRef = useRef(false);
  const { mutate, isPending } = useMutation({
    mutationFn: (input: Input) => task(input),
    onError: (error) => showMessage({ text: describeError(error, t, failureText), hue: 'red' }),
    onSettled() {
      isRunningRef.current = false;
    },
  });
  return {
    isRunning: isPending,
    run(input) {
      if (isRunningRef.current) return;
      isRunningRef.current = true;
      mutate(input);
    },
  };
}
