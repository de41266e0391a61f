import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { LibraryState } from '@/stores/library';
import type { Runtime } from '@/stores/runtime';
import type { SettingsState } from '@/stores/settings';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime needs a RuntimeContext above it');
  return runtime;
}

export const useSettings = <T>(select: (state: SettingsState) => T): T =>
  useStore(useRuntime().settings, select);

export const useLibrary = <T>(select: (state: LibraryState) => T): T =>
  useStore(useRuntime().library, select);
