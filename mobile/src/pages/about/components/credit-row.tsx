import type { ReactNode } from 'react';

import { Card, ListRow, Sheet, Text, useDisclosure } from '@/shared/kit';

import type { Credit } from '../model/credits';
import { LICENSE_TEXTS } from '../model/license-texts';

/** A row that opens the work's copyright notice and licence text. */
export function CreditRow({ credit }: { credit: Credit }): ReactNode {
  const { name, license, copyrights } = credit;
  const sheet = useDisclosure();
  return (
    <>
      <ListRow label={name} value={license} onPress={sheet.open} />
      <Sheet title={name} disclosure={sheet}>
        <Card>
          {copyrights.map((copyright) => (
            <Text key={copyright} variant="caption" bold>{`© ${copyright}`}</Text>
          ))}
        </Card>
        {LICENSE_TEXTS[license].map((paragraph) => (
          <Text key={paragraph} variant="caption" color="muted" accessibilityLanguage="en">
            {paragraph}
          </Text>
        ))}
      </Sheet>
    </>
  );
}
