import type { ReactNode } from 'react';

import { Column, Row } from './layout';
import { Text } from './text';

export function PillGroup({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Column role="group" aria-label={label} gap="xs">
      <Text variant="label" bold>
        {label}
      </Text>
      <Row gap="sm" wrap>
        {children}
      </Row>
    </Column>
  );
}
