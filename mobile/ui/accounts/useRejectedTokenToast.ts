import { useEffect } from 'react';
import { errorMessages } from '../../i18n/errors';
import { useMessages } from '../../i18n/messages';
import { useServices } from '../../state/ServicesProvider';
import { showToast } from '../feedback/toast';

/** Says why the user's data has left the screen. */
export function useRejectedTokenToast(): void {
  const { sessionStore } = useServices();
  const { unauthorized } = useMessages(errorMessages);
  useEffect(
    () =>
      sessionStore.subscribe(({ session, isTokenRejected }, previousState) => {
        if (previousState.session && !session && isTokenRejected) showToast(unauthorized);
      }),
    [sessionStore, unauthorized],
  );
}
