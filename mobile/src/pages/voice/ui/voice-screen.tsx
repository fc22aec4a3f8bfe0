import type { Recipe } from '@tamarindo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useRecipes } from '@/entities/recipe';
import { useSettings } from '@/entities/settings';
import { openAppLink } from '@/features/link-inbox';
import { ArtPlate, type ArtScene } from '@/shared/art';
import { HAS_APP_ACTIONS } from '@/shared/config/app-info';
import { RADIUS, useFontScale } from '@/shared/design';
import { Card, Column, Pill, Row, Screen, ScreenBody, ScreenHeader, Text } from '@/shared/kit';
import { getVoiceActionLink } from '@/shared/links/voice-action-link';
import { getVoiceGuide, type VoiceAction } from '@/shared/voice';

const SCENE: ArtScene = { main: 'microphone', accents: ['speech', 'fried-egg'], colorIndex: 4 };
const PLATFORM = Platform.OS === 'android' ? 'android' : 'ios';
/** A button that would leave the phrase less than this moves below it. */
const MIN_PHRASE_WIDTH = 150;

interface PhraseCardProps {
  action: VoiceAction;
  text: string;
  recipe: Recipe | undefined;
}

function PhraseCard({ action, text, recipe }: PhraseCardProps): ReactNode {
  const { t } = useTranslation();
  const flexBasis = MIN_PHRASE_WIDTH * useFontScale();
  return (
    <Card>
      <Row gap="md" justify="flex-end" wrap>
        <Column style={{ flexBasis, flexGrow: 1, maxWidth: '100%' }}>
          <Text bold>{t('common.quoted', { text })}</Text>
          <Text variant="caption" color="muted">
            {t(`voice.results.${action}`)}
          </Text>
        </Column>
        <Pill
          tone="tinted"
          label={t('voice.try')}
          aria-label={t('voice.tryLabel', { text })}
          onPress={() => openAppLink(getVoiceActionLink(action, { recipeId: recipe?.id }))}
        />
      </Row>
    </Card>
  );
}

export function VoiceScreen(): ReactNode {
  const { t } = useTranslation();
  const { language } = useSettings();
  const recipe = useRecipes().find(({ status }) => status === 'saved');
  const { pronunciation, otherNames, phrases } = getVoiceGuide(PLATFORM, language, {
    recipeTitle: recipe?.title,
    hasAppActions: HAS_APP_ACTIONS,
  });
  const [first, second, third] = otherNames;

  return (
    <Screen>
      <ScreenHeader title={t('voice.title')} />
      <ScreenBody>
        <ArtPlate scene={SCENE} style={{ height: 130, borderRadius: RADIUS.card }} />
        <Column gap="sm">
          <Text role="heading" variant="title">
            {t(`voice.headings.${PLATFORM}`)}
          </Text>
          <Text variant="label" color="muted">
            {t('voice.pronunciation', { pronunciation })}{' '}
            {otherNames.length > 0 && t('voice.otherNames', { first, second, third })}
          </Text>
        </Column>
        <Column gap="sm">
          {phrases.map((phrase) => (
            <PhraseCard key={phrase.action} {...phrase} recipe={recipe} />
          ))}
        </Column>
        <Text variant="caption" color="muted">
          {t(`voice.notes.${PLATFORM}`)}
        </Text>
      </ScreenBody>
    </Screen>
  );
}
