import type { ReactNode } from 'react';

import { ThemeProvider } from '@/shared/design';

import { useSettings } from '../store/settings-store';

export function ChosenThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { theme, mode, language } = useSettings();
  return (
    <ThemeProvider themeName={theme} mode={mode} language={language}>
      {children}
    </ThemeProvider>
  );
}
