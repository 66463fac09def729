import { HOUR_MS } from '@dinfa/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import type { ReactNode } from 'react';
import { hasErrorCode, isRejection } from '../../api/errors';
import { accountMessages } from '../../i18n/accounts';
import { commonMessages } from '../../i18n/common';
import { useDateFormatter } from '../../i18n/dates';
import { errorMessages } from '../../i18n/errors';
import { useMessages } from '../../i18n/messages';
import { useIsOffline } from '../../state/queries/useIsOffline';
import { useNow } from '../../state/useNow';
import { SignInPrompt } from '../accounts/SignInPrompt';
import { Button } from '../Button';
import { navigateBack } from '../screen/ScreenHeader';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';
import { StateMessage } from './StateMessage';
import { useDescribeError } from './useDescribeError';

type QueryStatus = Pick<UseQueryResult, 'error' | 'dataUpdatedAt'> & { refetch: () => unknown };

interface QueryFallbackProps {
  query: QueryStatus;
  skeletonHeights: readonly number[];
  /** Replaces the standard text of the failure. */
  failure?: { title: string; message?: string };
}

/** Stands in for a query without data: a skeleton while it loads, then its failure with a next step. */
export function QueryFallback({ query, skeletonHeights, failure }: QueryFallbackProps): ReactNode {
  const messages = useMessages(commonMessages);
  const errors = useMessages(errorMessages);
  const { guestTitle, signInReason } = useMessages(accountMessages);
  const describeError = useDescribeError();
  const isOffline = useIsOffline(query.error);
  if (!query.error) return <Skeleton cardHeights={skeletonHeights} />;
  if (hasErrorCode(query.error, 'unauthorized'))
    return <SignInPrompt title={guestTitle} message={signInReason} />;
  if (isRejection(query.error)) {
    return (
      <StateMessage icon={WarningCircleIcon} title={errors.not_found}>
        <Button label={messages.back} onPress={navigateBack} />
      </StateMessage>
    );
  }
  return (
    <StateMessage
      icon={isOffline ? WifiSlashIcon : WarningCircleIcon}
      title={failure?.title ?? messages.loadFailed}
      message={failure?.message ?? describeError(query.error)}
    >
      <Button label={messages.retry} onPress={query.refetch} />
    </StateMessage>
  );
}

interface CacheNoticeProps {
  query: QueryStatus;
  /** When the data was produced, if that is earlier than when the phone fetched it. */
  updatedAt?: string;
}

/** A server whose own source is down answers with old data. Past this age the notice says so. */
const MAX_UNANNOUNCED_AGE_MS = HOUR_MS;

/** Shows the age of cached data while the phone is offline or a refresh has failed. */
export function CacheNotice({ query, updatedAt }: CacheNoticeProps): ReactNode {
  const messages = useMessages(commonMessages);
  const { formatAge } = useDateFormatter();
  const now = useNow();
  const isOffline = useIsOffline(query.error);
  const updatedAtMs = updatedAt ? Date.parse(updatedAt) : query.dataUpdatedAt;
  const wasOldOnArrival = query.dataUpdatedAt - updatedAtMs > MAX_UNANNOUNCED_AGE_MS;
  if (!updatedAtMs || !(isOffline || query.error || wasOldOnArrival)) return null;

  const age = formatAge(new Date(updatedAtMs), now);
  return isOffline ? (
    <Notice icon={WifiSlashIcon} message={messages.offlineNotice(age)} />
  ) : (
    <Notice icon={WarningCircleIcon} message={messages.refreshFailedNotice(age)} />
  );
}
