import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { commonMessages } from '../../i18n/common';
import { useMessages } from '../../i18n/messages';
import type { Confirmation } from '../../state/dependencies';
import { useServices } from '../../state/ServicesProvider';
import { showToast } from './toast';
import { useDescribeError } from './useDescribeError';

export interface Action<Input = void> {
  startAction: (input: Input) => void;
  isRunning: boolean;
}

/** Wraps what a button does: an optional confirmation, one run at a time, and a toast on failure. */
export function useAction<Input = void>(
  performAction: (input: Input) => unknown,
  confirmation?: Omit<Confirmation, 'cancelLabel'>,
): Action<Input> {
  const { confirmAction } = useServices();
  const cancelLabel = useMessages(commonMessages).cancel;
  const describeError = useDescribeError();
  // On a slow phone a second tap can arrive before `isRunning` has disabled the button.
  const isStartedRef = useRef(false);

  const { mutate, isPending } = useMutation({
    mutationFn: async (input: Input) => {
      if (confirmation && !(await confirmAction({ ...confirmation, cancelLabel }))) return;
      await performAction(input);
    },
    onError: (error) => showToast(describeError(error)),
    onSettled: () => (isStartedRef.current = false),
  });

  const startAction = (input: Input): void => {
    if (isStartedRef.current) return;
    isStartedRef.current = true;
    mutate(input);
  };
  return { startAction, isRunning: isPending };
}
