import type { ImportStage } from '@tamarindo/core';

import { AiError } from '../../ai/index.ts';
import type { ServerContext } from '../../context.ts';
import type { ImportReporter } from '../import-runner.ts';
import type { ImportJobRow } from '../tables.ts';
import { storeThumbnail } from './job-thumbnail.ts';
import { updateLeasedJob } from './lease.ts';

export interface JobReporter extends ImportReporter {
  wasPaidCallMade(): boolean;
  getLogFields(): object;
}

/** Writes one attempt's progress to its job, and collects the figures for its log line. */
export function createJobReporter(context: ServerContext, job: ImportJobRow): JobReporter {
  const { database } = context;
  const logFields = { importId: job.id, queuedMs: Date.now() - job.createdAt.getTime() };
  const stages: { stage: ImportStage; startMs: number }[] = [
    { stage: 'fetching', startMs: Date.now() },
  ];
  let wasPaidCallMade = job.hasStartedPaidCall;

  function addLogFields(fields: object): void {
    Object.assign(logFields, fields);
  }

  return {
    addLogFields,
    wasPaidCallMade: () => wasPaidCallMade,
    reportThumbnail: (thumbnail) => storeThumbnail(context, job, thumbnail),

    reportProgress(progress) {
      if (!progress.stage) return updateLeasedJob(database, job, progress);
      stages.push({ stage: progress.stage, startMs: Date.now() });
      return updateLeasedJob(database, job, { ...progress, status: 'analysing' });
    },

    async trackPaidCall(call) {
      await updateLeasedJob(database, job, { hasStartedPaidCall: true });
      try {
        const result = await call();
        wasPaidCallMade = true;
        return result;
      } catch (error) {
        const isAiError = error instanceof AiError;
        if (isAiError) addLogFields({ aiErrorCode: error.code });
        wasPaidCallMade ||= !isAiError || error.wasPaidCallMade;
        throw error;
      }
    },

    getLogFields() {
      const durations = stages.map(({ stage, startMs }, index) => {
        const endMs = stages[index + 1]?.startMs ?? Date.now();
        return [stage, endMs - startMs];
      });
      return { ...logFields, stageMs: Object.fromEntries(durations) };
    },
  };
}
