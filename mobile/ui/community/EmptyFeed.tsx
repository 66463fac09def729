import { router } from 'expo-router';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import type { ReactNode } from 'react';
import { communityMessages } from '../../i18n/community';
import { locationMessages } from '../../i18n/location';
import { useMessages } from '../../i18n/messages';
import { useFeedSettings } from '../../state/community/useFeedSettings';
import { useSelectedLocation } from '../../state/location/useSelectedLocation';
import type { PagedList } from '../../state/queries/usePagedQuery';
import { Button } from '../Button';
import { QueryFallback } from '../feedback/QueryStates';
import { StateMessage } from '../feedback/StateMessage';
import { openComposer } from './navigation';

/** Stands in for a feed that is loading, has failed, needs a location or has no posts. */
export function EmptyFeed({ query }: Pick<PagedList<unknown>, 'query'>): ReactNode {
  const messages = useMessages(communityMessages);
  const { noLocation, chooseLocation } = useMessages(locationMessages);
  const { isResolving } = useSelectedLocation();
  const { value: settings, updateDraft: updateSettings } = useFeedSettings();

  const showAllButton = (
    <Button
      label={messages.showAllPosts}
      variant="secondary"
      onPress={() => updateSettings({ radiusKm: null, isFollowingOnly: false })}
    />
  );
  const newPostButton = <Button label={messages.firstPost} onPress={openComposer} />;

  if (!query.isEnabled && !isResolving) {
    return (
      <StateMessage icon={MapPinIcon} title={noLocation} message={messages.noLocationHint}>
        <Button label={chooseLocation} onPress={() => router.push('/sheets/location')} />
        {showAllButton}
      </StateMessage>
    );
  }
  if (!query.data) return <QueryFallback query={query} skeletonHeights={[320, 160]} />;
  if (settings.isFollowingOnly) {
    return (
      <StateMessage
        icon={UsersThreeIcon}
        title={messages.noFollowedPosts}
        message={messages.noFollowedPostsHint}
      >
        {showAllButton}
      </StateMessage>
    );
  }
  if (settings.radiusKm === null) {
    return (
      <StateMessage icon={UsersThreeIcon} title={messages.noPosts}>
        {newPostButton}
      </StateMessage>
    );
  }
  return (
    <StateMessage
      icon={UsersThreeIcon}
      title={messages.noNearbyPosts}
      message={messages.noNearbyPostsHint}
    >
      {newPostButton}
      {showAllButton}
    </StateMessage>
  );
}
