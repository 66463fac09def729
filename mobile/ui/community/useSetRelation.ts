import { createRelationWrite, type Relation } from '../../state/community/relationWrites';
import type { Confirmation } from '../../state/dependencies';
import { useEnqueueWrite } from '../../state/writes/useWrites';
import { useSignInGuard } from '../accounts/useSignInGuard';
import { useAction } from '../feedback/useAction';

/** Returns a press handler that queues a like, follow or block. A guest is asked to sign in. */
export function useSetRelation(
  relation: Relation,
  targetId: string,
  confirmation?: Omit<Confirmation, 'cancelLabel'>,
): (isActive: boolean) => void {
  const runIfSignedIn = useSignInGuard();
  const { startAction } = useAction(useEnqueueWrite(), confirmation);
  return (isActive) =>
    runIfSignedIn(() => startAction(createRelationWrite(relation, targetId, isActive)));
}
