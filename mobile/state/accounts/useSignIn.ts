import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../ServicesProvider';
import { useNow } from '../useNow';
import { completeSignIn, getOpenRequests, requestSignIn } from './signIn';

/** Returns the address of the newest sign-in mail whose link is still valid. */
export function useAwaitedEmail(): string | undefined {
  return getOpenRequests(useStore(useServices().signInStore), useNow())[0]?.email;
}

/** Returns a function that opens sign-in, which ends at `returnPath` or else the current route. */
export function useOpenSignIn(): (returnPath?: string) => void {
  const { signInStore } = useServices();
  const pathname = usePathname();
  return useCallback(
    (returnPath = pathname) => {
      signInStore.setState({ returnPath });
      router.push('/auth/sign-in');
    },
    [signInStore, pathname],
  );
}

export function useRequestSignIn(): UseMutationResult<void, Error, string> {
  const services = useServices();
  return useMutation({ mutationFn: (email: string) => requestSignIn(services, email) });
}

/** Redeems a sign-in code, then returns to the route that asked for the sign-in. */
export function useCompleteSignIn(): UseMutationResult<void, Error, string> {
  const services = useServices();
  return useMutation({
    mutationFn: (code: string) => completeSignIn(services, code),
    onSuccess: () => {
      router.dismissTo(services.signInStore.getState().returnPath);
      // A link that is opened again must not return to a finished task.
      services.signInStore.setState({ returnPath: '/' });
    },
  });
}
