import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import type { ReactNode } from 'react';
import { commonMessages } from '../../i18n/common';
import { useMessages } from '../../i18n/messages';
import { storeMessages } from '../../i18n/store';
import { useIsOffline } from '../../state/queries/useIsOffline';
import { Button } from '../Button';
import { Notice } from '../feedback/Notice';
import { useDescribeError } from '../feedback/useDescribeError';

interface Props {
  isStoreUnavailable: boolean;
  purchasesError: Error | null;
  onRetry: () => void;
}

/** Explains why prices or purchase states are missing or out of date. */
export function StoreNotice({ isStoreUnavailable, purchasesError, onRetry }: Props): ReactNode {
  const common = useMessages(commonMessages);
  const messages = useMessages(storeMessages);
  const describeError = useDescribeError();
  const isOffline = useIsOffline();
  if (isOffline) return <Notice icon={WifiSlashIcon} message={messages.offline} />;
  if (!isStoreUnavailable && !purchasesError) return null;
  return (
    <>
      <Notice
        icon={WarningCircleIcon}
        message={isStoreUnavailable ? messages.unavailable : describeError(purchasesError)}
      />
      <Button variant="secondary" label={common.retry} onPress={onRetry} />
    </>
  );
}
