import type { ReactNode } from 'react';
import { Column, Row } from '../Layout';

/** Two fields or buttons of equal width, side by side. */
export function ControlPair({ children }: { children: [ReactNode, ReactNode] }): ReactNode {
  return (
    <Row gap="md" align="flex-start">
      <Column isFlexible>{children[0]}</Column>
      <Column isFlexible>{children[1]}</Column>
    </Row>
  );
}
