import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '@/entities/settings';
import { APP_VERSION } from '@/shared/config/app-info';
import { LANGUAGE_NAMES } from '@/shared/i18n';
import {
  Column,
  ListRow,
  Screen,
  ScreenBody,
  ScreenHeader,
  Text,
  useDisclosure,
} from '@/shared/kit';
import { LanguageSheet, ThemePicker } from '@/widgets/appearance';

import { AccountRow } from '../components/account-row';
import { NotificationsRow } from '../components/notifications-row';
import { DeleteAccountRow, SignOutRow } from '../components/session-rows';
import { exportRecipes } from '../model/export-recipes';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { language, sharesUsage } = useSettings();
  const languageSheet = useDisclosure();
  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} />
      <ScreenBody>
        <Column gap="sm">
          <Text variant="caption" color="muted" bold>
            {t('settings.theme')}
          </Text>
          <ThemePicker />
          <Column>
            <ListRow
              icon="language"
              label={t('settings.language')}
              value={LANGUAGE_NAMES[language]}
              onPress={languageSheet.open}
            />
            <ListRow
              icon="mic-outline"
              label={t('voice.title')}
              onPress={() => router.navigate('/settings/voice')}
            />
            <NotificationsRow />
            <ListRow
              icon="stats-chart-outline"
              label={t('privacy.title')}
              value={t(sharesUsage ? 'common.on' : 'common.off')}
              onPress={() => router.navigate('/settings/privacy')}
            />
            <ListRow
              icon="download-outline"
              label={t('settings.export')}
              onPress={() => exportRecipes(t)}
            />
            <AccountRow />
            <ListRow
              icon="information-circle-outline"
              label={t('about.title')}
              value={APP_VERSION}
              onPress={() => router.navigate('/settings/about')}
            />
            <SignOutRow />
            <DeleteAccountRow />
          </Column>
        </Column>
      </ScreenBody>
      <LanguageSheet disclosure={languageSheet} />
    </Screen>
  );
}
