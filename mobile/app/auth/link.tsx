import { router, useLocalSearchParams } from 'expo-router';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { useEffect, type ReactNode } from 'react';
import { hasErrorCode } from '../../api/errors';
import { accountMessages } from '../../i18n/accounts';
import { commonMessages } from '../../i18n/common';
import { useMessages } from '../../i18n/messages';
import { useCompleteSignIn } from '../../state/accounts/useSignIn';
import { Button } from '../../ui/Button';
import { Skeleton } from '../../ui/feedback/Skeleton';
import { StateMessage } from '../../ui/feedback/StateMessage';
import { useDescribeError } from '../../ui/feedback/useDescribeError';
import { Screen } from '../../ui/screen/Screen';
import { ScreenHeader } from '../../ui/screen/ScreenHeader';

/** The target of `dinfa://auth/link?code=…`, on a cold or a warm start. */
export default function SignInLinkScreen(): ReactNode {
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  const common = useMessages(commonMessages);
  const messages = useMessages(accountMessages);
  const describeError = useDescribeError();
  const { mutate: redeemCode, error } = useCompleteSignIn();

  useEffect(() => redeemCode(code), [redeemCode, code]);

  return (
    <Screen header={<ScreenHeader title={error ? messages.signIn : messages.signingIn} />}>
      {error ? (
        <StateMessage
          icon={WarningCircleIcon}
          title={messages.signInFailed}
          message={describeError(error)}
        >
          {hasErrorCode(error, 'invalid_sign_in_code') ? (
            <Button
              label={messages.requestNewLink}
              onPress={() => router.dismissTo('/auth/sign-in')}
            />
          ) : (
            <Button label={common.retry} onPress={() => redeemCode(code)} />
          )}
        </StateMessage>
      ) : (
        <Skeleton cardHeights={[160]} />
      )}
    </Screen>
  );
}
