import { IMPORT_STAGES, type ImportJob, type ImportStage } from '@tamarindo/core';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsShortScreen } from '@/shared/design';
import { formatClock, joinFacts } from '@/shared/i18n';
import { Card, Column, Icon, type IconName, Row, Text, useAnnouncement } from '@/shared/kit';

import { ProgressRing } from './progress-ring';

const STAGE_ICONS: Record<ImportStage, IconName> = {
  fetching: 'cloud-download-outline',
  listening: 'ear-outline',
  watching: 'eye-outline',
  writing: 'create-outline',
};

const STATE_COLORS = {
  done: { background: 'successTint', icon: 'success', text: 'text' },
  active: { background: 'accent', icon: 'onAccent', text: 'text' },
  waiting: { background: 'raised', icon: 'muted', text: 'muted' },
} as const;
type StageState = keyof typeof STATE_COLORS;

function getStageState(stageIndex: number, activeIndex: number): StageState {
  if (stageIndex === activeIndex) return 'active';
  return stageIndex < activeIndex ? 'done' : 'waiting';
}

function describeResult(stage: ImportStage, job: ImportJob, t: TFunction): string {
  return stage === 'listening'
    ? t(`importing.speech.${job.speech ?? 'none'}`)
    : t(`importing.stages.${stage}.result`);
}

function StageRow({
  stage,
  state,
  job,
}: {
  stage: ImportStage;
  state: StageState;
  job: ImportJob;
}): ReactNode {
  const { t } = useTranslation();
  const colors = STATE_COLORS[state];
  return (
    <Row gap="md">
      <Card color={colors.background} radius="full" style={styles.badge}>
        <Icon name={state === 'done' ? 'checkmark' : STAGE_ICONS[stage]} color={colors.icon} />
      </Card>
      <Column fill>
        <Text variant="body" color={colors.text} bold>
          {t(`importing.stages.${stage}.name`)}
        </Text>
        <Text variant="caption" color="muted">
          {state === 'done' ? describeResult(stage, job, t) : t(`importing.stages.${stage}.task`)}
        </Text>
      </Column>
    </Row>
  );
}

export function ImportProgress({ job }: { job: ImportJob }): ReactNode {
  const { t } = useTranslation();
  const spacing = useIsShortScreen() ? 'md' : 'lg';
  const isDone = job.status === 'done';
  const stage = isDone ? 'writing' : (job.stage ?? 'fetching');
  const activeIndex = isDone ? IMPORT_STAGES.length : IMPORT_STAGES.indexOf(stage);
  const heading =
    job.status === 'queued' ? t('importing.queued') : t(`importing.stages.${stage}.heading`);
  useAnnouncement(heading);

  return (
    <>
      <ProgressRing
        progress={Math.min((activeIndex + 0.5) / IMPORT_STAGES.length, 1)}
        imageUrl={job.imageUrl}
      />
      <Column>
        <Text role="heading" variant="title" centered>
          {heading}
        </Text>
        <Text variant="label" color="muted" centered style={styles.source}>
          {joinFacts(
            job.creatorHandle && `@${job.creatorHandle}`,
            job.durationSec !== null && formatClock(job.durationSec),
          )}
        </Text>
      </Column>
      <Card padding={spacing} gap={spacing}>
        {IMPORT_STAGES.map((name, index) => (
          <StageRow key={name} stage={name} state={getStageState(index, activeIndex)} job={job} />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ badge: { padding: 10 }, source: { minHeight: 24 } });
