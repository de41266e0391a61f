import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { changeFit } from '@/collage/edits';
import { collageOf } from '@/collage/workspace';
import { FitPicker } from '@/components/pickers/FitPicker';
import { COLUMN_WIDTH, SPACE } from '@/constants/metrics';
import { useEditor, useSession } from '@/context/session';
import { themed } from '@/context/theme';

import { useSeparator } from '../hooks/useSeparator';
import { Strip } from './strip/Strip';

function FitToggle(): ReactElement {
  const { edit } = useSession();
  const fit = useEditor(({ workspace }) => collageOf(workspace).fit);
  return <FitPicker value={fit} onChange={(next) => edit(changeFit(next))} />;
}

/** The strip and the fit mode, under the canvas. */
export const PhotoTray = memo(function PhotoTray(): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.tray, useSeparator('Top')]}>
      <Strip />
      <View style={styles.fit}>
        <FitToggle />
      </View>
    </View>
  );
});

const useStyles = themed((colors) => ({
  tray: { paddingTop: SPACE.xs, paddingBottom: SPACE.sm, gap: 6, backgroundColor: colors.surface },
  fit: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', paddingHorizontal: SPACE.md },
}));
