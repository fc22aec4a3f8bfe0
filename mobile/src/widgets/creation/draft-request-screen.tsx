import type { ReactNode } from 'react';

import { QuotaNote } from '@/entities/quota';
import { openBlankEditor } from '@/features/draft-editing';
import { Button, Screen, ScreenBody, ScreenFooter, ScreenHeader } from '@/shared/kit';

import { AssistantAvailability, useCanUseAssistant } from './assistant-availability';

interface DraftRequestScreenProps {
  title: string;
  submitLabel: string;
  submitTone?: 'primary' | 'secondary';
  isSubmitting?: boolean;
  onSubmit: () => void;
  children: ReactNode;
}

/** The frame of a form that spends one AI request. */
export function DraftRequestScreen({
  title,
  submitLabel,
  submitTone,
  isSubmitting,
  onSubmit,
  children,
}: DraftRequestScreenProps): ReactNode {
  const canSubmit = useCanUseAssistant();
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScreenBody>{children}</ScreenBody>
      <ScreenFooter>
        <AssistantAvailability onWriteByHand={openBlankEditor} />
        <Button
          icon="sparkles"
          label={submitLabel}
          tone={submitTone}
          disabled={!canSubmit}
          isLoading={isSubmitting}
          onPress={onSubmit}
        />
        {canSubmit && <QuotaNote />}
      </ScreenFooter>
    </Screen>
  );
}
