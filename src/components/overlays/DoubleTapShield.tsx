import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import type { Rect } from '@/collage/model';
import { useWindowOrigin } from '@/hooks/useWindowOrigin';
import { doubleTapStore } from '@/stores/doubleTap';

import { absoluteRect } from '../collage/absoluteRect';
import { TOUCH_BARRIER } from '../surfaces';

const DOUBLE_TAP_MS = 400;
/** The shield outlasts a touch that it has caught by this much, so that its release is caught too. */
const RELEASE_MS = 30;

/** Catches the second tap of a double tap, above everything else. */
export function DoubleTapShield(): ReactElement {
  const { area } = useStore(doubleTapStore);
  const [expired, setExpired] = useState<Rect | null>(null);
  const [touched, setTouched] = useState(false);
  const [layer, origin] = useWindowOrigin(useWindowDimensions());

  useEffect(() => {
    if (!area) return;
    const timer = setTimeout(() => setExpired(area), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [area]);

  useEffect(() => {
    if (!area || expired !== area || touched) return;
    const timer = setTimeout(() => doubleTapStore.setState({ area: null }), RELEASE_MS);
    return () => clearTimeout(timer);
  }, [area, expired, touched]);

  return (
    <View ref={layer} collapsable={false} style={[StyleSheet.absoluteFill, styles.layer]}>
      {area && (
        <View
          testID="shield"
          collapsable={false}
          onStartShouldSetResponder={() => true}
          onResponderGrant={() => setTouched(true)}
          onResponderRelease={() => setTouched(false)}
          onResponderTerminate={() => setTouched(false)}
          style={[
            absoluteRect({ ...area, x: area.x - origin.x, y: area.y - origin.y }),
            TOUCH_BARRIER,
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden', pointerEvents: 'box-none' },
});
