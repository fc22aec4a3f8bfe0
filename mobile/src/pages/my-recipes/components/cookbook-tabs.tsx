import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACE } from '@/shared/design';
import { Pill, Row } from '@/shared/kit';

import type { CookbookView } from '../hooks/use-cookbook-view';
import { TABS } from '../model/tabs';

export function CookbookTabs({ view }: { view: CookbookView }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <Row role="tablist" gap="sm" style={styles.tabs}>
        {TABS.map((tab) => (
          <Pill
            key={tab}
            role="tab"
            aria-selected={tab === view.tab}
            tone={tab === view.tab ? 'solid' : 'outline'}
            label={[t(`cookbook.tabs.${tab}`), view.counts[tab]].filter(Boolean).join(' ')}
            onPress={() => view.setTab(tab)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  tabs: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md, paddingBottom: SPACE.sm },
});
