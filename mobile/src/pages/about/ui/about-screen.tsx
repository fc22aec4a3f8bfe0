import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Art } from '@/shared/art';
import { APP_NAME, APP_VERSION } from '@/shared/config/app-info';
import { Column, Screen, ScreenBody, ScreenHeader, Text } from '@/shared/kit';

import { CreditRow } from '../components/credit-row';
import { CREDITS } from '../model/credits';

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('about.title')} />
      <ScreenBody>
        <Column align="center">
          <Art name="brand" size={112} />
          <Text variant="display" color="accent">
            {APP_NAME}
          </Text>
          <Text color="muted">{t('about.version', { version: APP_VERSION })}</Text>
        </Column>
        <Column>
          <Text role="heading" variant="subheading">
            {t('about.licenses')}
          </Text>
          {CREDITS.map((credit) => (
            <CreditRow key={credit.name} credit={credit} />
          ))}
        </Column>
        <Text variant="caption" color="muted">
          {t('about.nutritionCredit')}
        </Text>
      </ScreenBody>
    </Screen>
  );
}
