import { type Language, LANGUAGES } from '@tamarindo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { changeSettings, useSettings } from '@/entities/settings';
import { LANGUAGE_NAMES } from '@/shared/i18n';
import { Column, type Disclosure, Icon, ListRow, Sheet } from '@/shared/kit';

export function LanguageSheet({ disclosure }: { disclosure: Disclosure }): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();

  function selectLanguage(language: Language): void {
    disclosure.close();
    changeSettings({ locale: language });
  }

  return (
    <Sheet title={t('settings.language')} disclosure={disclosure}>
      <Column role="radiogroup" aria-label={t('settings.language')}>
        {LANGUAGES.map((language) => (
          <ListRow
            key={language}
            role="radio"
            aria-checked={language === settings.language}
            accessibilityLanguage={language}
            label={LANGUAGE_NAMES[language]}
            trailing={language === settings.language && <Icon name="checkmark" color="accent" />}
            onPress={() => selectLanguage(language)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
