import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useEditorSession } from '@/features/draft-editing';
import { Screen } from '@/shared/kit';

import { EditorWorkspace } from '../components/editor-workspace';

export function EditorScreen(): ReactNode {
  const session = useEditorSession(useLocalSearchParams<{ id?: string; start?: 'blank' }>());
  return <Screen>{session && <EditorWorkspace session={session} />}</Screen>;
}
