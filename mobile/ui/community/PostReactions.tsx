import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import type { ReactNode } from 'react';
import type { FeedPost } from '../../api/community';
import { communityMessages } from '../../i18n/community';
import { useMessages } from '../../i18n/messages';
import { formatNumber } from '../../i18n/numbers';
import { applyLike } from '../../state/community/relationWrites';
import { usePendingRelation } from '../../state/community/useRelations';
import { createThemedStyles, spacing } from '../../theme';
import { Icon, type Glyph } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { openPost } from './navigation';
import { useSetRelation } from './useSetRelation';

interface ReactionButtonProps {
  icon: Glyph;
  label: string;
  count: number;
  /** Makes the button a toggle. */
  isChecked?: boolean;
  onPress: () => void;
}

function ReactionButton({
  icon,
  label,
  count,
  isChecked,
  onPress,
}: ReactionButtonProps): ReactNode {
  const color = isChecked ? 'link' : 'secondary';
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-label={`${label}: ${count}`}
      aria-checked={isChecked}
      onPress={onPress}
      style={useStyles().button}
    >
      <Icon glyph={icon} size={22} color={color} weight={isChecked ? 'fill' : 'regular'} />
      <Text variant="label" color={color}>
        {count > 0 ? `${label} ${formatNumber(count)}` : label}
      </Text>
    </Touchable>
  );
}

export function PostReactions({ post }: { post: FeedPost }): ReactNode {
  const messages = useMessages(communityMessages);
  const setLike = useSetRelation('like', post.id);
  const { isLiked, likeCount } = applyLike(post, usePendingRelation('like', post.id));
  return (
    <Row isWrapping style={useStyles().bar}>
      <ReactionButton
        icon={HeartIcon}
        label={messages.like}
        count={likeCount}
        isChecked={isLiked}
        onPress={() => setLike(!isLiked)}
      />
      <ReactionButton
        icon={ChatCircleIcon}
        label={messages.comments}
        count={post.commentCount}
        onPress={() => openPost(post.id)}
      />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    marginBottom: -spacing.md,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  button: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
