import type { Api } from '../../api/createApi';
import { hasErrorCode } from '../../api/errors';
import type { Services } from '../services';

/** What a feature needs to send one of its writes and apply the answer to the query cache. */
export interface WriteContext<Write = never> {
  services: Services;
  /** Bound to the session of `userId`. */
  api: Api;
  userId: string;
  saveProgress: (write: Write) => Promise<void>;
}

/** A delete has succeeded also when the entity is gone already or its create never arrived. */
export function ignoreNotFound(error: unknown): void {
  if (!hasErrorCode(error, 'not_found')) throw error;
}
