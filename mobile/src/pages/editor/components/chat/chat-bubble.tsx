import type { ChatMessage } from '@tamarindo/core';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Text } from '@/shared/kit';

export const ChatBubble = memo(function ChatBubble({
  author,
  text,
}: {
  author: ChatMessage['role'];
  text: string;
}): ReactNode {
  const isUser = author === 'user';
  return (
    <Card color={isUser ? 'accent' : 'panel'} style={[styles.bubble, styles[author]]}>
      <Text selectable color={isUser ? 'onAccent' : 'text'}>
        {text}
      </Text>
    </Card>
  );
});

const styles = StyleSheet.create({
  bubble: { maxWidth: '84%', paddingHorizontal: 14, paddingVertical: 10 },
  user: { alignSelf: 'flex-end', borderBottomRightRadius: 4 },
  assistant: { alignSelf: 'flex-start', borderBottomLeftRadius: 4 },
});
