import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { CENTRED, MAX_ZOOM, nudged } from '@/collage/framing';
import type { Framing } from '@/collage/model';
import { turnedSize } from '@/collage/orientation';
import type { Picture } from '@/collage/scene';
import { Button } from '@/components/Button';
import { CHIP_GAP } from '@/components/choices/Chip';
import { IconButton } from '@/components/IconButton';
import { Slider } from '@/components/Slider';
import { RADIUS } from '@/constants/metrics';
import { themed } from '@/context/theme';
import { t } from '@/i18n';

import { useGestureState } from '../../gestures/context';
import { useCommitFraming } from '../../gestures/useCommitFraming';

const ARROWS = [
  { side: 'left', dx: -1, dy: 0 },
  { side: 'up', dx: 0, dy: -1 },
  { side: 'down', dx: 0, dy: 1 },
  { side: 'right', dx: 1, dy: 0 },
] as const;

/** What dragging and pinching do, by tap or key. Without a cropped picture they are disabled. */
export function FramingControls({ picture }: { picture?: Picture }): ReactElement {
  const styles = useStyles();
  const { liveFraming } = useGestureState();
  const commit = useCommitFraming();
  // The panel may close with the thumb still held.
  useEffect(() => () => liveFraming.set(null), [liveFraming]);
  const { cell = 0, framing = CENTRED } = picture ?? {};
  // A run of steps on one cell is one undo step.
  const step = (next: Framing): void => commit({ cell, framing: next }, `framing ${cell}`);

  return (
    <View>
      <Slider
        title={t('adjust.zoom')}
        label={t('adjust.zoom')}
        value={Math.round(framing.zoom * 100)}
        format={(percent) => `${percent / 100}×`}
        min={100}
        max={MAX_ZOOM * 100}
        step={25}
        disabled={!picture}
        onSlide={(percent) =>
          liveFraming.set({ cell, framing: { ...framing, zoom: percent / 100 } })
        }
        onChange={(percent) => step({ ...framing, zoom: percent / 100 })}
      />
      <View style={styles.row}>
        {ARROWS.map(({ side, dx, dy }) => (
          <IconButton
            key={side}
            repeatable
            icon={`arrow-${side}`}
            size={18}
            label={t(`adjust.move.${side}`)}
            disabled={!picture}
            onPress={() =>
              picture &&
              step(nudged(framing, turnedSize(picture.photo, picture), picture.rect, dx, dy))
            }
            style={styles.key}
          />
        ))}
        <Button
          small
          kind="soft"
          label={t('adjust.reset')}
          disabled={!picture}
          onPress={() => commit({ cell, framing: CENTRED })}
          style={styles.key}
        />
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: CHIP_GAP },
  key: { flexGrow: 1, borderRadius: RADIUS.md, backgroundColor: colors.fill },
}));
