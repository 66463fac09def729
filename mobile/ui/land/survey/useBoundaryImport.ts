import {
  assertBoundaryFileSize,
  BoundaryFileError,
  getItem,
  parseBoundaryFile,
  type Boundary,
} from '@dinfa/core';
import { useState } from 'react';
import { useMessages } from '../../../i18n/messages';
import { surveyMessages } from '../../../i18n/survey';
import { useServices } from '../../../state/ServicesProvider';
import { useAction, type Action } from '../../feedback/useAction';

interface BoundaryImport {
  pickFile: Action;
  /** The boundaries of the last file. */
  choices: Boundary[];
  /** Why the last file was refused. */
  errorMessage: string | undefined;
}

/** Reads a file that the user picks. `onSingleBoundary` receives a file's only boundary. */
export function useBoundaryImport(onSingleBoundary: (boundary: Boundary) => void): BoundaryImport {
  const { documentPicker } = useServices();
  const messages = useMessages(surveyMessages);
  const [choices, setChoices] = useState<Boundary[]>([]);
  const [errorMessage, setErrorMessage] = useState<string>();

  const pickFile = useAction(async () => {
    const file = await documentPicker.pickFile();
    if (!file) return;
    try {
      assertBoundaryFileSize(file.byteCount);
      const boundaries = parseBoundaryFile(file.name, await file.readBytes());
      setChoices(boundaries);
      setErrorMessage(undefined);
      if (boundaries.length === 1) onSingleBoundary(getItem(boundaries, 0));
    } catch (error) {
      if (!(error instanceof BoundaryFileError)) throw error;
      const reason = messages.fileErrors[error.code];
      setChoices([]);
      setErrorMessage(error.rowNumber ? messages.rowError(error.rowNumber, reason) : reason);
    }
  });

  return { pickFile, choices, errorMessage };
}
