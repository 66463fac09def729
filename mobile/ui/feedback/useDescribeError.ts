import { isErrorCode } from '@dinfa/core';
import { useCallback } from 'react';
import { ApiError, NetworkError } from '../../api/errors';
import { errorMessages } from '../../i18n/errors';
import { useMessages } from '../../i18n/messages';

/** Returns a function that names the cause of an error in the user's language. */
export function useDescribeError(): (error: unknown) => string {
  const messages = useMessages(errorMessages);
  return useCallback(
    (error) => {
      if (error instanceof NetworkError) return messages.network;
      if (error instanceof ApiError && isErrorCode(error.code)) return messages[error.code];
      return messages.unknown;
    },
    [messages],
  );
}
