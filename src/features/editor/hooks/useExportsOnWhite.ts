import { exportBackground } from '@/collage/settings';
import { useSettings } from '@/context/runtime';
import { useEditor } from '@/context/session';
import { usePalette } from '@/context/theme';
import { shownCollage } from '@/stores/editor/state';

/** Whether the background is Auto in the one theme, Dark, whose canvas is not what it exports. */
export function useExportsOnWhite(): boolean {
  const { canvas } = usePalette();
  const exported = useSettings(({ settings }) => exportBackground(settings.theme));
  return (
    useEditor((state) => shownCollage(state).style.background === 'auto') && exported !== canvas
  );
}
