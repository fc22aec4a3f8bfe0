import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ChosenThemeProvider } from '@/entities/settings';
import { trackCrash } from '@/entities/usage';
import type { ArtScene } from '@/shared/art';
import { Button, Column, EmptyState, Screen, ScreenBody, ScreenFooter } from '@/shared/kit';

const SCENE: ArtScene = { main: 'fried-egg', accents: ['egg', 'salt'], colorIndex: 3 };

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  useEffect(() => {
    hideSplashScreen();
    void trackCrash(error);
  }, [error]);

  return (
    <ChosenThemeProvider>
      <Screen>
        <ScreenBody>
          <Column fill justify="center">
            <EmptyState scene={SCENE} title={t('crash.title')} message={t('crash.message')} />
          </Column>
        </ScreenBody>
        <ScreenFooter>
          <Button label={t('common.backToRecipes')} onPress={retry} />
        </ScreenFooter>
      </Screen>
    </ChosenThemeProvider>
  );
}
