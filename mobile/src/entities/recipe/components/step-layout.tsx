import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Picture } from '@/entities/picture';
import { RADIUS, useIsNarrowScreen } from '@/shared/design';
import { Column, Row } from '@/shared/kit';

import { StepNumber } from './step-number';

interface StepLayoutProps {
  /** Null for a step that was removed. */
  stepNumber: number | null;
  imageUrl?: string | null;
  children: ReactNode;
}

/** A step's number, content and picture. On a narrow screen the picture is below the content. */
export function StepLayout({ stepNumber, imageUrl = null, children }: StepLayoutProps): ReactNode {
  const isNarrow = useIsNarrowScreen();
  const picture = imageUrl !== null && (
    <Picture imageUrl={imageUrl} style={isNarrow ? styles.widePicture : styles.sidePicture} />
  );
  return (
    <Row gap="md" align="flex-start" style={styles.step}>
      {stepNumber !== null && <StepNumber value={stepNumber} />}
      <Column gap="sm" fill>
        {children}
        {isNarrow && picture}
      </Column>
      {!isNarrow && picture}
    </Row>
  );
}

const styles = StyleSheet.create({
  step: { width: '100%' },
  sidePicture: { width: '24%', aspectRatio: 0.8, borderRadius: RADIUS.field },
  widePicture: { width: '100%', aspectRatio: 1.8, borderRadius: RADIUS.field },
});
