import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Session } from '@/stores/editor/session';
import type { EditorState } from '@/stores/editor/state';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession needs a SessionContext above it');
  return session;
}

export const useEditor = <T>(select: (state: EditorState) => T): T =>
  useStore(useSession().store, select);
