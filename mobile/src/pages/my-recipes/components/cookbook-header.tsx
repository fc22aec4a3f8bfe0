import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_BAR_FONT_SCALE, useTheme } from '@/shared/design';
import { Column, HeaderPanel, IconButton, Row, Text, TextField } from '@/shared/kit';
import { TimersButton } from '@/widgets/timers';

import type { CookbookView } from '../hooks/use-cookbook-view';

interface CookbookHeaderProps {
  view: CookbookView;
  /** Whether the tiles continue the panel, which then has no corners of its own. */
  isJoinedToTiles: boolean;
}

export function CookbookHeader({ view, isJoinedToTiles }: CookbookHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { focus } = useLocalSearchParams<{ focus?: string }>();
  return (
    <HeaderPanel style={isJoinedToTiles && styles.joined}>
      <Column gap="md" fill>
        <Row gap="sm">
          <Text role="heading" variant="display" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} fill>
            {t('cookbook.title')}
          </Text>
          <TimersButton />
          <IconButton
            icon="settings-outline"
            background="raised"
            label={t('settings.title')}
            onPress={() => router.navigate('/settings')}
          />
        </Row>
        <TextField
          hideLabel
          role="searchbox"
          icon="search"
          label={t('cookbook.search')}
          placeholder={t('cookbook.search')}
          value={view.query}
          autoFocus={focus === 'search'}
          autoCorrect={false}
          enterKeyHint="search"
          onChangeText={view.setQuery}
          boxStyle={{ backgroundColor: colors.raised, borderColor: colors.raised }}
          style={styles.searchInput}
          trailing={
            view.query !== '' && (
              <IconButton
                icon="close-circle"
                color="muted"
                label={t('cookbook.clearSearch')}
                onPress={() => view.setQuery('')}
              />
            )
          }
        />
      </Column>
    </HeaderPanel>
  );
}

const styles = StyleSheet.create({
  joined: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  searchInput: { minHeight: 44, paddingVertical: 10 },
});
