import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type AssistantRequest,
  type EditorSession,
  getInputText,
  openBlankEditor,
} from '@/features/draft-editing';
import { describeError, hasErrorCode } from '@/shared/api';
import { useFontScale } from '@/shared/design';
import { Banner, Pill, Row, Spinner, Text, useAnnouncement } from '@/shared/kit';
import { useCanUseAssistant } from '@/widgets/creation';

import { ChatBubble } from './chat-bubble';

const MIN_STATUS_WIDTH = 140;

function describeProgress({ status, partial }: AssistantRequest, t: TFunction): string {
  if (status === 'slow') return t('chat.slow');
  return partial?.title ? t('chat.writing') : t('chat.thinking');
}

/** The cook's latest message with its progress, or with its failure and a way to retry. */
export function RequestStatus({
  session,
  request,
}: {
  session: EditorSession;
  request: AssistantRequest;
}): ReactNode {
  const { t } = useTranslation();
  const flexBasis = MIN_STATUS_WIDTH * useFontScale();
  const canRetry = useCanUseAssistant();
  const { input, status, partial, error } = request;
  const statusText = status === 'failed' ? describeError(error, t) : describeProgress(request, t);
  const canWriteByHand =
    input.route !== 'chat' && hasErrorCode(error, 'daily_limit', 'service_limit');
  useAnnouncement(status === 'failed' ? null : statusText);

  function cancelRequest(): void {
    session.cancelRequest();
    // The form still holds what was typed.
    if (input.route !== 'chat') router.replace(`/${input.route}`);
  }

  function writeByHand(): void {
    session.cancelRequest();
    openBlankEditor();
  }

  return (
    <>
      <ChatBubble author="user" text={getInputText(input)} />
      {partial?.reply ? <ChatBubble author="assistant" text={partial.reply} /> : null}
      {/* At the daily limit, the thread ends with the message. */}
      {status === 'failed' && !hasErrorCode(error, 'daily_limit') && (
        <Banner tone="danger" icon="alert-circle-outline" message={statusText} />
      )}
      <Row gap="sm" justify="flex-end" wrap>
        {status !== 'failed' && (
          <Row gap="sm" style={{ flexGrow: 1, flexBasis }}>
            <Spinner />
            <Text variant="label" color="muted" fill>
              {statusText}
            </Text>
          </Row>
        )}
        <Pill label={t('common.cancel')} onPress={cancelRequest} />
        {canWriteByHand && (
          <Pill tone="tinted" label={t('create.writeMyself')} onPress={writeByHand} />
        )}
        {status !== 'running' && (
          <Pill
            tone="solid"
            icon="refresh"
            label={t('common.retry')}
            disabled={!canRetry}
            onPress={() => session.send(input)}
          />
        )}
      </Row>
    </>
  );
}
