import equal from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Rect } from '@/collage/model';
import { absoluteRect } from '@/components/collage/absoluteRect';
import { Icon } from '@/components/Icon';
import { Press } from '@/components/Press';
import { ICON_BOX, RADIUS } from '@/constants/metrics';
import { OVER_PHOTO } from '@/constants/palettes';
import { useSession } from '@/context/session';
import { themed, usePalette } from '@/context/theme';
import { t } from '@/i18n';

import { useGestureState } from '../../gestures/context';
import { useHighContrast } from '../../hooks/useSeparator';

const ACTIONS = [
  { name: 'clear', label: t('adjust.clear') },
  { name: 'adjust', label: t('editor.tools.adjust') },
  { name: 'swap', label: t('adjust.swap') },
];

export type CellContent = 'nothing' | 'photo' | 'importing' | 'missing';

interface Props {
  index: number;
  name?: string;
  holds: CellContent;
  rect: Rect;
  radius: number;
}

/** A cell's touch target, plus sign and outline. */
export const Cell = memo(function Cell({ index, name, holds, rect, radius }: Props): ReactElement {
  const styles = useStyles();
  const session = useSession();
  const { tapFilter } = useGestureState();
  const { accent } = usePalette();
  const rounded = { borderRadius: radius };
  const outlined = useHighContrast();
  const narrow = Math.min(rect.width, rect.height);
  const roomy = narrow >= 52;
  return (
    <Press
      repeatable
      aria-label={name}
      style={absoluteRect(rect)}
      onPress={() => tapFilter.allowsTap() && session.tapCell(index)}
      accessibilityActions={holds === 'nothing' ? [] : ACTIONS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) => {
        if (actionName === 'clear') return session.clearCell(index);
        session.chooseCell(index);
        session.openPanel('adjust');
        if (actionName === 'swap') session.toggleSwapping();
      }}
    >
      {({ pressed }) => (
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.marks,
            rounded,
            (holds === 'missing' || holds === 'importing') && styles.undrawn,
            // In Adjust the finger may be moving another cell's photo.
            pressed && !session.store.getState().panel && styles.pressed,
          ]}
        >
          {holds === 'nothing' && !outlined && (
            <View
              style={[StyleSheet.absoluteFill, styles.dashes, rounded, { margin: roomy ? 3 : 1 }]}
            />
          )}
          {holds === 'importing' && <ActivityIndicator aria-hidden color={accent} />}
          {(holds === 'nothing' || holds === 'missing') && (
            <View style={roomy && holds === 'nothing' && styles.disc}>
              {holds === 'nothing' ? (
                <Icon name="plus" tone="accent" size={Math.min(20, narrow * 0.7)} />
              ) : (
                <Icon name="broken-image" tone="muted" size={Math.min(30, narrow * 0.7)} />
              )}
            </View>
          )}
          {outlined && (
            <View testID="cell-outline" style={[StyleSheet.absoluteFill, styles.outline, rounded]}>
              <View style={[styles.counterLine, { borderRadius: Math.max(0, radius - 2) }]} />
            </View>
          )}
        </View>
      )}
    </Press>
  );
}, equal);

const useStyles = themed((colors) => ({
  marks: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  undrawn: { backgroundColor: colors.fill },
  pressed: { backgroundColor: OVER_PHOTO.dim },
  dashes: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
  disc: { ...ICON_BOX, borderRadius: RADIUS.pill, backgroundColor: colors.tint },
  // One line is dark and the other light, so the outline shows on any photo.
  outline: { borderWidth: 2, borderColor: colors.text },
  counterLine: { flex: 1, borderWidth: 1, borderColor: colors.canvas },
}));
