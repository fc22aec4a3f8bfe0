import { assistantResponseSchema, partialReplySchema } from '@tamarindo/core';

import { refreshQuota, setQuota } from '@/entities/quota';
import { getSettings } from '@/entities/settings';
import { AppError, parseErrorBody } from '@/shared/api';
import { streamEvents } from '@/shared/api/event-stream';
import { getDeviceRegion } from '@/shared/i18n';

import type { AskAssistant } from '../model/assistant-input';
import { clearAnsweredInput } from '../store/typed-input-store';

export const askAssistant: AskAssistant = async ({ input, draft, signal, onPartial }) => {
  const { route, ...fields } = input;
  const body = { ...fields, draft, language: getSettings().language, region: getDeviceRegion() };
  try {
    for await (const { event, data } of streamEvents(`/assistant/${route}`, body, signal)) {
      if (event === 'partial') onPartial(partialReplySchema.parse(JSON.parse(data)));
      if (event === 'error') throw parseErrorBody(JSON.parse(data));
      if (event === 'final') {
        const response = assistantResponseSchema.parse(JSON.parse(data));
        setQuota(response.quota);
        if (response.draft) clearAnsweredInput(input);
        return response;
      }
    }
    throw new AppError('network', { cause: 'The stream ended without a final event' });
  } catch (error) {
    refreshQuota();
    throw error;
  }
};
