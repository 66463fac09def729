import { router } from 'expo-router';
import { ArrowLeftIcon } from 'phosphor-react-native/src/icons/ArrowLeft';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { commonMessages } from '../../i18n/common';
import { useMessages } from '../../i18n/messages';
import { HEADER_HEIGHT, spacing } from '../../theme';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

/** Goes back, or to the forecast from a screen that a link opened. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function HeaderBar({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row gap="sm" style={styles.bar}>
      {children}
    </Row>
  );
}

interface Props {
  title: string;
  /** A tab has a larger title and no back button. */
  isTab?: boolean;
  /** Buttons at the end of the header. */
  children?: ReactNode;
}

export function ScreenHeader({ title, isTab, children }: Props): ReactNode {
  const messages = useMessages(commonMessages);
  return (
    <HeaderBar>
      {!isTab && <IconButton icon={ArrowLeftIcon} label={messages.back} onPress={navigateBack} />}
      <Column isFlexible style={styles.title}>
        <Text variant={isTab ? 'screenTitle' : 'title'} color="heading" role="heading" isCompact>
          {title}
        </Text>
      </Column>
      {children}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: HEADER_HEIGHT, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  title: { paddingLeft: spacing.xs },
});
