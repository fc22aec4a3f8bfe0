import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACE } from '@/shared/design';
import { Pill, Row } from '@/shared/kit';

import type { CookbookView } from '../hooks/use-cookbook-view';
import { type Tab, TABS } from '../model/tabs';

export function CookbookTabs({ view }: { view: CookbookView }): ReactNode {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);

  // Long labels overflow the screen, which would hide the first or the last tab.
  function scrollToTab(tab: Tab): void {
    if (tab === TABS[0]) scrollRef.current?.scrollTo({ x: 0 });
    if (tab === TABS.at(-1)) scrollRef.current?.scrollToEnd();
  }

  function selectTab(tab: Tab): void {
    view.setTab(tab);
    scrollToTab(tab);
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() => scrollToTab(view.tab)}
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
            onPress={() => selectTab(tab)}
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
