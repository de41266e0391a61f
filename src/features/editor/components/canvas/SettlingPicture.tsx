import equal from 'fast-deep-equal';
import { memo, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { PictureView, type PictureProps } from '@/components/collage/PictureView';
import { useMotion } from '@/hooks/useMotion';

// From larger, never from smaller or fainter, so the background never shows.
const SETTLE = { from: { transform: [{ scale: 1.08 }] }, to: { transform: [{ scale: 1 }] } };

function Settle({ children }: { children: ReactNode }): ReactElement {
  return (
    <Animated.View style={[StyleSheet.absoluteFill, useMotion(SETTLE)]}>{children}</Animated.View>
  );
}

/** A cell's picture in the editor. The one it replaces stays beneath until the new one shows. */
export const SettlingPicture = memo(function SettlingPicture(props: PictureProps): ReactElement {
  const [latest, setLatest] = useState(props);
  const [beneath, setBeneath] = useState<PictureProps | null>(null);
  const onShown = useCallback(() => setBeneath(null), []);
  if (latest !== props) {
    setLatest(props);
    if (latest.source.uri !== props.source.uri) setBeneath(latest);
  }
  return (
    <>
      {beneath && <PictureView key={beneath.source.uri} {...beneath} Motion={Settle} />}
      <PictureView key={props.source.uri} {...props} Motion={Settle} onShown={onShown} />
    </>
  );
}, equal);
