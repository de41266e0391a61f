import equal from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Rect } from '@/collage/model';
import { absoluteRect } from '@/components/collage/absoluteRect';
import { Icon } from '@/components/Icon';
import { Press } from '@/components/Press';
import { RADIUS } from '@/constants/metrics';
import { OVER_PHOTO } from '@/constants/palettes';
import { useSession } from '@/context/session';
import { themed } from '@/context/theme';
import { t } from '@/i18n';

import { openAdjust } from '../../flows/sheets';
import { useHighContrast } from '../../hooks/useSeparator';
import type { TapGuard } from '../../hooks/useTapGuard';

const ACTIONS = [
  { name: 'clear', label: t('adjust.clear') },
  { name: 'adjust', label: t('editor.tools.adjust') },
  { name: 'swap', label: t('adjust.swap') },
];

interface Props {
  index: number;
  name: string;
  holds: 'nothing' | 'photo' | 'missing';
  rect: Rect;
  guard: TapGuard;
}

/** What the editor lays over a cell: its touch target, plus sign and outline. No export sees it. */
export const Cell = memo(function Cell({ index, name, holds, rect, guard }: Props): ReactElement {
  const styles = useStyles();
  const session = useSession();
  const outlined = useHighContrast();
  const narrow = Math.min(rect.width, rect.height);
  const roomy = narrow >= 52;
  return (
    <Press
      aria-label={name}
      style={absoluteRect(rect)}
      onPress={() => guard.allowsTap() && session.tapCell(index)}
      accessibilityActions={holds === 'nothing' ? [] : ACTIONS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) => {
        session.touchCell(index);
        if (actionName === 'clear') session.clearCell(index);
        else openAdjust(session, actionName === 'swap');
      }}
    >
      {({ pressed }) => (
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.marks,
            holds === 'missing' && styles.missing,
            pressed && styles.pressed,
          ]}
        >
          {holds === 'nothing' && !outlined && (
            <View style={[StyleSheet.absoluteFill, styles.dashes, { margin: roomy ? 3 : 1 }]} />
          )}
          {holds !== 'photo' && (
            <View style={roomy && holds === 'nothing' && styles.disc}>
              {holds === 'nothing' ? (
                <Icon name="plus" tone="accent" size={Math.min(20, narrow * 0.7)} />
              ) : (
                <Icon name="broken-image" tone="muted" size={Math.min(30, narrow * 0.7)} />
              )}
            </View>
          )}
          {outlined && (
            <View testID="cell-outline" style={[StyleSheet.absoluteFill, styles.outline]}>
              <View style={styles.counterLine} />
            </View>
          )}
        </View>
      )}
    </Press>
  );
}, equal);

const useStyles = themed((colors) => ({
  marks: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  missing: { backgroundColor: colors.fill },
  pressed: { backgroundColor: OVER_PHOTO.dim },
  dashes: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.tint,
  },
  // One line is dark and the other light, so the outline shows on any photo.
  outline: { borderWidth: 2, borderColor: colors.text },
  counterLine: { flex: 1, borderWidth: 1, borderColor: colors.canvas },
}));
