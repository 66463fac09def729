import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactNode } from 'react';
import { composerMessages } from '../../../i18n/composer';
import { useMessages } from '../../../i18n/messages';
import { useApproximatePoint } from '../../../state/community/useFeedSettings';
import type { PostDraft } from '../../../state/community/usePostDraft';
import { Card, CardHeader } from '../../Card';
import { SegmentedControl } from '../../SegmentedControl';
import { Text } from '../../Text';
import { LocationChip } from '../LocationChip';

interface Props {
  draft: PostDraft;
  /** The fields that apply only while the location is shared. */
  children: ReactNode;
}

export function DraftLocationCard({ draft, children }: Props): ReactNode {
  const messages = useMessages(composerMessages);
  const hasPoint = useApproximatePoint() !== null;
  const isShared = draft.value.isLocationShared;
  const options = [
    { value: true, label: messages.shareLocation },
    { value: false, label: messages.hideLocation },
  ];
  return (
    <Card>
      <CardHeader icon={MapPinIcon} title={messages.location} />
      <SegmentedControl
        label={messages.location}
        options={options}
        value={isShared}
        onChange={(isLocationShared) => draft.updateDraft({ isLocationShared })}
      />
      {isShared && <LocationChip />}
      <Text variant="caption" color="secondary">
        {isShared && hasPoint ? messages.sharedLocationHint : messages.noLocationHint}
      </Text>
      {isShared && children}
    </Card>
  );
}
