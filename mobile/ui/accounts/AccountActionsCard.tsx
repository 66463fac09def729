import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { accountMessages } from '../../i18n/accounts';
import { useMessages } from '../../i18n/messages';
import { deleteAccount, signOut } from '../../state/accounts/session';
import { useServices } from '../../state/ServicesProvider';
import { Card, Divider } from '../Card';
import { showToast } from '../feedback/toast';
import { useAction } from '../feedback/useAction';
import { SettingsRow } from '../SettingsRow';

export function AccountActionsCard(): ReactNode {
  const services = useServices();
  const messages = useMessages(accountMessages);

  const signOutAction = useAction(() => signOut(services), {
    title: messages.signOutTitle,
    message: messages.signOutMessage,
    confirmLabel: messages.signOut,
  });
  const deleteAction = useAction(
    async () => {
      await deleteAccount(services);
      showToast(messages.accountDeleted);
    },
    {
      title: messages.deleteAccountTitle,
      message: messages.deleteAccountMessage,
      confirmLabel: messages.deleteAccount,
    },
  );

  return (
    <Card isUnpadded>
      <SettingsRow
        icon={SignOutIcon}
        label={messages.signOut}
        onPress={signOutAction.startAction}
      />
      <Divider />
      <SettingsRow
        icon={TrashIcon}
        label={messages.deleteAccount}
        isDestructive
        isDisabled={deleteAction.isRunning}
        onPress={deleteAction.startAction}
      />
    </Card>
  );
}
