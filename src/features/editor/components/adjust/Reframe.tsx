import { useCallback, useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { reframe } from '@/collage/edits';
import { MAX_ZOOM, nudged, zoomed } from '@/collage/framing';
import type { Framing } from '@/collage/model';
import type { Picture } from '@/collage/scene';
import { Icon } from '@/components/Icon';
import { Slider } from '@/components/Slider';
import { Text } from '@/components/Text';
import { RADIUS, SPACE } from '@/constants/metrics';
import { useSession } from '@/context/session';
import { themed } from '@/context/theme';
import { useSize } from '@/hooks/useSize';
import { t } from '@/i18n';

import { Framer } from './Framer';
import { Nudges } from './Nudges';

interface Props {
  picture: Picture;
  framing: Framing;
  uri: string;
}

/** Moves and zooms one cropped placement, by gesture or by control. */
export function Reframe({ picture: { cell, photo, rect }, framing, uri }: Props): ReactElement {
  const styles = useStyles();
  const { edit } = useSession();
  const [room, onLayout] = useSize();
  const live = useSharedValue(framing);
  useEffect(() => live.set(framing), [live, framing]);
  const commit = useCallback((next: Framing) => edit(reframe(cell, next)), [edit, cell]);

  return (
    <>
      <View onLayout={onLayout} style={styles.room}>
        {room && (
          <Framer uri={uri} photo={photo} cell={rect} room={room} live={live} onSettle={commit} />
        )}
        <Nudges onNudge={(dx, dy) => commit(nudged(framing, photo, rect, dx, dy))} />
      </View>
      <Text variant="caption" tone="muted" centred style={styles.help}>
        {t('adjust.help')}
      </Text>
      <View style={styles.zoom}>
        <Icon name="zoom-out" tone="muted" />
        <Slider
          label={t('adjust.zoom')}
          value={Math.round(framing.zoom * 100)}
          valueText={`${Number(framing.zoom.toFixed(2))}×`}
          min={100}
          max={MAX_ZOOM * 100}
          keyStep={25}
          onSlide={(percent) => live.set(zoomed(framing, percent / 100))}
          onChange={(percent) => commit(zoomed(framing, percent / 100))}
        />
        <Icon name="zoom-in" tone="muted" />
      </View>
    </>
  );
}

const useStyles = themed((colors) => ({
  room: {
    flexGrow: 1,
    minHeight: 170,
    overflow: 'hidden',
    borderRadius: RADIUS.lg,
    backgroundColor: colors.scheme === 'dark' ? colors.fill : colors.text,
  },
  help: { marginTop: SPACE.sm },
  zoom: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
}));
