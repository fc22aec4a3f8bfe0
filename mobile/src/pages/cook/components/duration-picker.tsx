import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDuration } from '@/shared/i18n';
import {
  Button,
  type Disclosure,
  IconButton,
  Pill,
  Row,
  Sheet,
  Text,
  useChangeAnnouncement,
} from '@/shared/kit';

const PRESETS_MIN = [1, 3, 5, 10, 15, 20, 30, 45, 60, 90];
const DEFAULT_MIN = 5;

export function DurationPicker({
  disclosure,
  onPick,
}: {
  disclosure: Disclosure;
  onPick: (durationSec: number) => void;
}): ReactNode {
  const { t } = useTranslation();
  const [minutes, setMinutes] = useState(DEFAULT_MIN);
  const duration = formatDuration(minutes * 60, t);
  useChangeAnnouncement(duration);

  function pickDuration(): void {
    disclosure.close();
    onPick(minutes * 60);
  }

  return (
    <Sheet title={t('timers.set')} disclosure={disclosure}>
      <Row gap="md">
        <IconButton
          icon="remove"
          background="panel"
          label={t('timers.removeMinuteLabel')}
          disabled={minutes <= 1}
          onPress={() => setMinutes(minutes - 1)}
        />
        <Text variant="cookStep" color="accent" centered fill>
          {duration}
        </Text>
        <IconButton
          icon="add"
          background="panel"
          label={t('timers.addMinuteLabel')}
          onPress={() => setMinutes(minutes + 1)}
        />
      </Row>
      <Row gap="sm" justify="center" wrap>
        {PRESETS_MIN.map((preset) => (
          <Pill
            key={preset}
            tone={preset === minutes ? 'tinted' : 'outline'}
            label={formatDuration(preset * 60, t)}
            onPress={() => setMinutes(preset)}
          />
        ))}
      </Row>
      <Button icon="timer-outline" label={t('timers.start', { duration })} onPress={pickDuration} />
    </Sheet>
  );
}
