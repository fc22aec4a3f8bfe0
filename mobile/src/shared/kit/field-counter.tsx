import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '../design/tokens';
import { Text } from './text';

export function FieldCounter({ count, limit }: { count: number; limit: number }): ReactNode {
  return (
    <Text variant="footnote" color={count > limit ? 'danger' : 'muted'} style={styles.counter}>
      {`${count} / ${limit}`}
    </Text>
  );
}

const styles = StyleSheet.create({ counter: { alignSelf: 'flex-end', padding: SPACE.sm } });
