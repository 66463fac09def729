import type { ReactNode } from 'react';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { Text } from '../Text';

export function FieldError({ message }: { message: string | null | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text variant="label" color="error" role="alert">
      {message}
    </Text>
  );
}
