import { system } from '@/services/device/system';
import type { System } from '@/services/types';
import { showToast } from '@/stores/toast';

import { fileAt } from './blobs';

const explain = (text: string): void => void showToast({ kind: 'info', text });

export const createSystem = (onBack: System['onBack']): System => ({
  ...system,
  onBack,
  share: async (uri) => explain(`On a phone, this shares ${(await fileAt(uri)).name}`),
  openSettings: async () => explain('On a phone, this opens the system settings'),
  // A moment later, as on a phone, by when the view is no longer inert.
  focus: (view) =>
    void setTimeout(() => (view as unknown as HTMLElement).focus({ preventScroll: true }), 20),
  announce: (text) => document.getElementById('announcer')?.replaceChildren(text),

  applyTheme(scheme, background) {
    document.documentElement.dataset.scheme = scheme;
    document.documentElement.style.colorScheme = scheme;
    document.body.style.backgroundColor = background;
  },
});
