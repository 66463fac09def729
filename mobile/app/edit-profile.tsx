import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useUser } from '../state/accounts/useUser';
import { ProfileForm } from '../ui/accounts/ProfileForm';

export default function EditProfileScreen(): ReactNode {
  const { user } = useUser();
  // The Profile tab has the states for a guest and for a profile that has not loaded.
  return user ? <ProfileForm user={user} /> : <Redirect href="/profile" />;
}
