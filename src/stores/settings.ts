import { createStore, type StoreApi } from 'zustand';

import { DEFAULT_SETTINGS, type Settings, type ThemeName } from '@/collage/settings';
import { t } from '@/i18n';
import type { Storage } from '@/services/storage';

import { showFailure, showToast } from './toast';

export interface SettingsState {
  settings: Settings;
  /** A theme being tried on in the quiz. It is shown, not stored. */
  previewedTheme: ThemeName | null;
  /** Resolves with whether the settings could be read. */
  load(): Promise<boolean>;
  change(changes: Partial<Settings>): Promise<void>;
  previewTheme(theme: ThemeName | null): void;
}

export function createSettingsStore(storage: Storage): StoreApi<SettingsState> {
  // A change that could not be written goes along with the next one.
  let unsaved: Partial<Settings> = {};

  return createStore<SettingsState>((set, get) => ({
    settings: DEFAULT_SETTINGS,
    previewedTheme: null,
    previewTheme: (previewedTheme) => set({ previewedTheme }),

    async load() {
      try {
        set({ settings: await storage.loadSettings() });
        return true;
      } catch {
        showToast({ kind: 'error', text: t('settings.notRead') });
        return false;
      }
    },

    async change(changes) {
      set({ settings: { ...get().settings, ...changes } });
      const writing = (unsaved = { ...unsaved, ...changes });
      try {
        await storage.saveSettings(writing);
        if (unsaved === writing) unsaved = {};
      } catch (error) {
        showFailure(error, t('settings.notSaved'));
      }
    },
  }));
}
