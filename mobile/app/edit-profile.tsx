import type { ReactNode } from 'react';
import { useUser } from '../state/accounts/useUser';
import { ProfileForm } from '../ui/accounts/ProfileForm';
import { DismissTo } from '../ui/screen/DismissTo';

export default function EditProfileScreen(): ReactNode {
  const { user } = useUser();
  // The Profile tab has the states for a guest and for a profile that has not loaded.
  return user ? <ProfileForm user={user} /> : <DismissTo path="/profile" />;
}
