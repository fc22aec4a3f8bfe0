import type { ChatMessage } from '@tamarindo/core';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsNarrowScreen } from '@/shared/design';
import { Card, Text } from '@/shared/kit';

export const ChatBubble = memo(function ChatBubble({
  author,
  text,
}: {
  author: ChatMessage['role'];
  text: string;
}): ReactNode {
  const isUser = author === 'user';
  const maxWidth = useIsNarrowScreen() ? '94%' : '84%';
  return (
    <Card color={isUser ? 'accent' : 'panel'} style={[styles.bubble, styles[author], { maxWidth }]}>
      <Text selectable color={isUser ? 'onAccent' : 'text'}>
        {text}
      </Text>
    </Card>
  );
});

const styles = StyleSheet.create({
  bubble: { paddingHorizontal: 14, paddingVertical: 10 },
  user: { alignSelf: 'flex-end', borderBottomRightRadius: 4 },
  assistant: { alignSelf: 'flex-start', borderBottomLeftRadius: 4 },
});
