import { parseTypedCoordinates, type LatLon } from '@dinfa/core';
import { useState, type ReactNode } from 'react';
import { commonMessages } from '../../i18n/common';
import { mapMessages } from '../../i18n/map';
import { useMessages } from '../../i18n/messages';
import { Button } from '../Button';
import { TextField } from '../forms/TextField';
import { Column, Row } from '../Layout';

/** Applies typed points, or returns the message that explains why it cannot. */
export type TypedPointsHandler = (points: LatLon[]) => string | undefined;

interface Props {
  onSubmit: TypedPointsHandler;
  onClose: () => void;
}

export function CoordinatesForm({ onSubmit, onClose }: Props): ReactNode {
  const common = useMessages(commonMessages);
  const messages = useMessages(mapMessages);
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  const submitText = (): void => {
    const result = parseTypedCoordinates(text);
    const newError =
      'error' in result
        ? messages.lineError(result.lineNumber, messages.coordinateErrors[result.error])
        : onSubmit(result.points);
    setError(newError);
    if (!newError) onClose();
  };

  return (
    <>
      <TextField
        label={messages.coordinates}
        hint={messages.coordinatesHint}
        error={error}
        value={text}
        onChangeText={setText}
        autoCorrect={false}
        autoFocus
        multiline
      />
      <Row gap="sm">
        <Button label={common.cancel} variant="plain" onPress={onClose} />
        <Column isFlexible>
          <Button label={messages.addCoordinates} onPress={submitText} />
        </Column>
      </Row>
    </>
  );
}
