import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useMessages } from '../../i18n/messages';
import { onboardingMessages } from '../../i18n/onboarding';
import { spacing } from '../../theme';
import { Icon, type Glyph } from '../Icon';
import { Column } from '../Layout';
import { Screen } from '../screen/Screen';
import { Text } from '../Text';

const STEP_COUNT = 3;
const ILLUSTRATION_SIZE = 128;

interface Props {
  step: number;
  /** The first step shows the logo instead. */
  icon?: Glyph;
  title: string;
  message: string;
  /** The controls at the bottom. */
  children: ReactNode;
}

export function OnboardingStep({ step, icon, title, message, children }: Props): ReactNode {
  const messages = useMessages(onboardingMessages);
  return (
    <Screen footer={<Column gap="md">{children}</Column>}>
      <Column align="center" justify="center" gap="md" style={styles.content}>
        {icon ? (
          <Icon glyph={icon} size={ILLUSTRATION_SIZE} color="link" weight="duotone" />
        ) : (
          <Image source={require('../../assets/logo.png')} style={styles.logo} />
        )}
        <Text variant="screenTitle" color="heading" role="heading" isCentered>
          {title}
        </Text>
        <Text isCentered>{message}</Text>
        <Text variant="label" color="secondary">
          {messages.stepLabel(step, STEP_COUNT)}
        </Text>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg },
  logo: { width: ILLUSTRATION_SIZE, height: ILLUSTRATION_SIZE },
});
