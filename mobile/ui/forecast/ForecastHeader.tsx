import { router } from 'expo-router';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { FarmIcon } from 'phosphor-react-native/src/icons/Farm';
import type { ReactNode } from 'react';
import { locationMessages } from '../../i18n/location';
import { useMessages } from '../../i18n/messages';
import { plotMessages } from '../../i18n/plots';
import type { ForecastLocation } from '../../state/location/useSelectedLocation';
import { createThemedStyles, radii, spacing } from '../../theme';
import { AlertsButton } from '../alerts/AlertsButton';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { useLocationName } from '../location/useLocationName';
import { HeaderBar } from '../screen/ScreenHeader';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export function ForecastHeader({ location }: { location: ForecastLocation | null }): ReactNode {
  const styles = useStyles();
  const messages = useMessages(locationMessages);
  const plotsLabel = useMessages(plotMessages).plots;
  const name = useLocationName(location);
  return (
    <HeaderBar>
      <IconButton icon={FarmIcon} label={plotsLabel} onPress={() => router.push('/plots')} />
      <Touchable
        aria-label={messages.changeLocation(name)}
        onPress={() => router.push('/sheets/location')}
        style={styles.selector}
      >
        <Text variant="subtitle" color="heading" isCompact>
          {name}
        </Text>
        <Icon glyph={CaretDownIcon} size={16} weight="bold" />
      </Touchable>
      <AlertsButton />
    </HeaderBar>
  );
}

const useStyles = createThemedStyles((colors) => ({
  selector: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.capsule,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.inset,
  },
}));
