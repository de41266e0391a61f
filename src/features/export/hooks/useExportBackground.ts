import { exportBackground } from '@/collage/settings';
import { useSettings } from '@/context/runtime';

export const useExportBackground = (): string =>
  useSettings(({ settings }) => exportBackground(settings.theme));
