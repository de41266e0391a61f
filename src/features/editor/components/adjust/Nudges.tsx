import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Press } from '@/components/Press';
import { RADIUS, TOUCH } from '@/constants/metrics';
import { OVER_PHOTO } from '@/constants/palettes';
import { t } from '@/i18n';

// Each moves the frame over the photo, which is moving the photo the other way.
const NUDGES = [
  { side: 'up', dx: 0, dy: 1 },
  { side: 'down', dx: 0, dy: -1 },
  { side: 'left', dx: 1, dy: 0 },
  { side: 'right', dx: -1, dy: 0 },
] as const;

/** Arrows at the edges of the photo, which do by tap or key what dragging does. */
export function Nudges({ onNudge }: { onNudge(dx: number, dy: number): void }): ReactElement[] {
  return NUDGES.map(({ side, dx, dy }) => (
    <Press
      key={side}
      aria-label={t(`adjust.move.${side}`)}
      onPress={() => onNudge(dx, dy)}
      style={[styles.target, styles[side]]}
    >
      <View style={styles.disc}>
        <Icon name={`chevron-${side}`} size={18} color={OVER_PHOTO.light} />
      </View>
    </Press>
  ));
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: { padding: 4, borderRadius: RADIUS.pill, backgroundColor: OVER_PHOTO.shade },
  up: { top: 0, left: '50%', marginLeft: -TOUCH / 2 },
  down: { bottom: 0, left: '50%', marginLeft: -TOUCH / 2 },
  left: { left: 0, top: '50%', marginTop: -TOUCH / 2 },
  right: { right: 0, top: '50%', marginTop: -TOUCH / 2 },
});
