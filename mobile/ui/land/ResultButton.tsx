import type { MeasurementTool } from '@dinfa/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { landMessages } from '../../i18n/land';
import { useMessages } from '../../i18n/messages';
import { Button } from '../Button';

interface Props {
  tool: MeasurementTool;
  isDisabled?: boolean;
}

export function ResultButton({ tool, isDisabled }: Props): ReactNode {
  return (
    <Button
      label={useMessages(landMessages).saveOrShare}
      isDisabled={isDisabled}
      onPress={() => router.push(`/land/result/${tool}`)}
    />
  );
}
