import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';
import { IconButton } from '../IconButton';

/** The main action of a list, at the end of its header. */
export function AddButton(props: { label: string; onPress: () => void }): ReactNode {
  return <IconButton icon={PlusIcon} variant="primary" color="onPrimary" {...props} />;
}
