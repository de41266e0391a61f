import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { Fit } from '@/collage/model';
import { ART } from '@/constants/palettes';

import { ART_SIZE } from '../choices/Cards';

const WIDTH = ART_SIZE * 1.75;
const NARROWED = ART_SIZE / WIDTH;

const TRANSFORMS: Record<Fit, ViewStyle['transform']> = {
  crop: [{ scale: 1 }],
  fit: [{ scale: NARROWED }],
  fill: [{ scaleX: NARROWED }],
};

/** One wide landscape in a square cell, as each fit mode would show it. */
export function FitArt({ fit }: { fit: Fit }): ReactElement {
  return (
    <View style={[styles.sky, { transform: TRANSFORMS[fit] }]}>
      <View style={styles.sun} />
      <View style={[styles.hill, styles.far]} />
      <View style={[styles.hill, styles.near]} />
    </View>
  );
}

const styles = StyleSheet.create({
  sky: {
    width: WIDTH,
    height: ART_SIZE,
    alignSelf: 'center',
    overflow: 'hidden',
    backgroundColor: ART.sand,
  },
  sun: {
    position: 'absolute',
    left: 78,
    top: 13,
    width: 27,
    height: 27,
    borderRadius: 14,
    backgroundColor: ART.apricot,
  },
  hill: { position: 'absolute', width: 100, height: 100, borderRadius: 3 },
  far: { left: 2, top: 48, backgroundColor: ART.sage, transform: [{ rotate: '45deg' }] },
  near: {
    left: 52,
    top: 72,
    backgroundColor: ART.mist,
    transform: [{ scaleX: 1.8 }, { rotate: '45deg' }],
  },
});
