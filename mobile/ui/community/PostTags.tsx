import { calculateDistance, getPostPoint, type LatLon, type Post } from '@dinfa/core';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { communityMessages } from '../../i18n/community';
import { useMessages } from '../../i18n/messages';
import { formatNumber } from '../../i18n/numbers';
import { spacing } from '../../theme';
import { Icon, type Glyph } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';
import { ACTIVITY_ICONS } from './activityIcons';

/** Both points are rounded to about 1 km, so a shorter distance is not known. */
const MIN_SHOWN_DISTANCE_KM = 2;

function Tag({ icon, label }: { icon: Glyph; label: string }): ReactNode {
  return (
    <Row gap="xs" style={styles.tag}>
      <Icon glyph={icon} size={16} weight="duotone" />
      <Text variant="caption" color="secondary">
        {label}
      </Text>
    </Row>
  );
}

interface Props {
  post: Post;
  viewerPoint: LatLon | null;
}

export function PostTags({ post, viewerPoint }: Props): ReactNode {
  const messages = useMessages(communityMessages);

  const describeDistance = (): string | null => {
    const point = getPostPoint(post);
    if (!point || !viewerPoint) return null;
    const distanceKm = calculateDistance(viewerPoint, point) / 1000;
    return distanceKm < MIN_SHOWN_DISTANCE_KM
      ? messages.nearby
      : messages.distanceAway(formatNumber(distanceKm));
  };

  const location = [post.locationLabel, describeDistance()].filter(Boolean).join(' · ');
  return (
    <Row isWrapping style={styles.tags}>
      <Tag icon={ACTIVITY_ICONS[post.activity]} label={messages.activities[post.activity]} />
      {location !== '' && <Tag icon={MapPinIcon} label={location} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  tags: { columnGap: spacing.md },
  tag: { flexShrink: 1 },
});
