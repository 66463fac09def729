import { removeSmallLoops } from '@dinfa/core';
import { ScissorsIcon } from 'phosphor-react-native/src/icons/Scissors';
import { useMemo, type ReactNode } from 'react';
import { useMessages } from '../../../i18n/messages';
import { surveyMessages } from '../../../i18n/survey';
import type { VertexEditor } from '../../../state/map/useVertexEditor';
import { Button } from '../../Button';
import { Column } from '../../Layout';
import { Text } from '../../Text';
import { useLandFormatter } from '../useLandFormatter';

/** Renders nothing when the ring has no loop that is small enough to remove. */
export function LoopRemovalOffer({ editor }: { editor: VertexEditor }): ReactNode {
  const messages = useMessages(surveyMessages);
  const { formatSquareMetres } = useLandFormatter();
  const removal = useMemo(() => removeSmallLoops(editor.points), [editor.points]);
  if (!removal) return null;
  return (
    <Column gap="xs">
      <Button
        variant="secondary"
        icon={ScissorsIcon}
        label={messages.removeLoops(removal.loopCount)}
        onPress={() => editor.setPoints(removal.points)}
      />
      <Text variant="caption" color="secondary" isCentered>
        {messages.loopHint(formatSquareMetres(Math.ceil(removal.loopAreaM2)))}
      </Text>
    </Column>
  );
}
