import { useEffect } from 'react';
import { commonMessages } from '../../i18n/common';
import { useMessages } from '../../i18n/messages';
import { useServices } from '../../state/ServicesProvider';
import { showToast } from './toast';
import { useDescribeError } from './useDescribeError';

export function useRejectedWriteToasts(): void {
  const { writeQueue } = useServices();
  const messages = useMessages(commonMessages);
  const describeError = useDescribeError();
  useEffect(
    () =>
      writeQueue.subscribeToRejections((error) =>
        showToast(messages.notSaved(describeError(error))),
      ),
    [writeQueue, messages, describeError],
  );
}
