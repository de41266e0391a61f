import type { Picker } from '@/services/types';

import { chooseFromLibrary } from '../library/dialog';

export const createPicker = ({ denied }: { denied: boolean }): Picker => ({
  requestAccess: async () => !denied,
  hasAccess: async () => !denied,
  pick: chooseFromLibrary,
  recover: async () => undefined,
});
