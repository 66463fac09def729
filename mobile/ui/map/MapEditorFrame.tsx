import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { GpsFixIcon } from 'phosphor-react-native/src/icons/GpsFix';
import { KeyboardIcon } from 'phosphor-react-native/src/icons/Keyboard';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { mapMessages } from '../../i18n/map';
import { useMessages } from '../../i18n/messages';
import type { Position } from '../../state/dependencies/geolocation';
import type { VertexEditor } from '../../state/map/useVertexEditor';
import { spacing } from '../../theme';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { useLocateAction } from '../location/useLocateAction';
import { CoordinatesForm, type TypedPointsHandler } from './CoordinatesForm';
import { MapArea } from './MapArea';
import { MapHint } from './MapHint';
import { MapPanel } from './MapPanel';

interface Props {
  editor: VertexEditor;
  hint: string;
  panel: ReactNode;
  onLocated: (position: Position) => void;
  onTypedPoints: TypedPointsHandler;
  /** The map. */
  children: ReactNode;
}

/** Puts the hint and the floating buttons on a map, and the result panel below it. */
export function MapEditorFrame({
  editor,
  hint,
  panel,
  onLocated,
  onTypedPoints,
  children,
}: Props): ReactNode {
  const messages = useMessages(mapMessages);
  const locate = useLocateAction(onLocated);
  const [isTyping, setIsTyping] = useState(false);
  const { selectedIndex } = editor;
  return (
    <>
      <MapArea>
        {children}
        <MapHint message={hint} />
        <Row gap="sm" style={styles.buttons}>
          {selectedIndex !== null && (
            <IconButton
              variant="floating"
              icon={TrashIcon}
              color="error"
              label={messages.deleteCorner}
              onPress={() => editor.removeVertex(selectedIndex)}
            />
          )}
          {editor.canUndo && (
            <IconButton
              variant="floating"
              icon={ArrowCounterClockwiseIcon}
              label={messages.undo}
              onPress={editor.undoChange}
            />
          )}
          <IconButton
            variant="floating"
            icon={KeyboardIcon}
            label={messages.typeCoordinates}
            onPress={() => setIsTyping(true)}
          />
          <IconButton
            variant="floating"
            icon={GpsFixIcon}
            label={messages.locate}
            isBusy={locate.isRunning}
            onPress={locate.startAction}
          />
        </Row>
      </MapArea>
      <MapPanel>
        {isTyping ? (
          <CoordinatesForm onSubmit={onTypedPoints} onClose={() => setIsTyping(false)} />
        ) : (
          panel
        )}
      </MapPanel>
    </>
  );
}

const styles = StyleSheet.create({
  // On the right, because Google's logo must stay visible on the left.
  buttons: { position: 'absolute', right: spacing.md, bottom: spacing.md },
});
