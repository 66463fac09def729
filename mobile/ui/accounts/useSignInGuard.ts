import { useUserId } from '../../state/accounts/useSession';
import { useOpenSignIn } from '../../state/accounts/useSignIn';

/** Returns a function that runs its argument for a signed-in user and opens sign-in for a guest. */
export function useSignInGuard(): (performAction: () => void) => void {
  const isSignedIn = useUserId() !== null;
  const openSignIn = useOpenSignIn();
  return (performAction) => (isSignedIn ? performAction() : openSignIn());
}
