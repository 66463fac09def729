import { FEED_RADII_KM } from '@dinfa/core';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import type { ReactNode } from 'react';
import { communityMessages } from '../../i18n/community';
import { useMessages } from '../../i18n/messages';
import { unitMessages } from '../../i18n/units';
import { useFeedSettings } from '../../state/community/useFeedSettings';
import { useSignInGuard } from '../accounts/useSignInGuard';
import { Column, Row } from '../Layout';
import { SegmentedControl } from '../SegmentedControl';
import { Chip } from './Chip';
import { LocationChip } from './LocationChip';

export function FeedFilters(): ReactNode {
  const messages = useMessages(communityMessages);
  const units = useMessages(unitMessages);
  const runIfSignedIn = useSignInGuard();
  const { value: settings, updateDraft: updateSettings } = useFeedSettings();
  const radiusOptions = [
    ...FEED_RADII_KM.map((radiusKm) => ({ value: radiusKm, label: `${radiusKm} ${units.km}` })),
    { value: null, label: messages.allDistances },
  ];
  const toggleFollowing = (): void =>
    updateSettings({ isFollowingOnly: !settings.isFollowingOnly });
  return (
    <Column gap="sm">
      <Row gap="sm">
        <Column isFlexible>
          <LocationChip />
        </Column>
        <Chip
          role="checkbox"
          icon={UsersThreeIcon}
          label={messages.followingOnly}
          isSelected={settings.isFollowingOnly}
          onPress={() => runIfSignedIn(toggleFollowing)}
        />
      </Row>
      <SegmentedControl
        label={messages.distance}
        options={radiusOptions}
        value={settings.radiusKm}
        onChange={(radiusKm) => updateSettings({ radiusKm })}
      />
    </Column>
  );
}
