import { createElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { allocate, decode } from './bitmaps';
import { nativeObject, phone, pictureAt } from './state';

const android = Platform.OS === 'android';

/** The bitmap behind an image view of this many pixels, as CustomDownsampleStrategy.kt sizes it. */
export function bitmapBehind({ source, contentFit = 'cover' }, view) {
  const { width, height } = pictureAt(source.uri);
  const scales = [view.width / width, view.height / height];
  const wanted = { cover: Math.max(...scales), contain: Math.min(...scales) }[contentFit] ?? 1;
  const scale = Math.min(1, wanted);
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

/** Nothing is laid out in Jest, so a mounted image is counted whole, as it is under `fill`. */
function Image({ onDisplay, ...props }) {
  const { uri } = props.source;
  const onDecoded = useEffectEvent(() => onDisplay?.());
  useEffect(() => {
    const bitmap = allocate(pictureAt(uri));
    onDecoded();
    return bitmap.free;
  }, [uri]);
  return createElement('ExpoImage', props);
}

let maxMemoryCost = Infinity;

function trimMemoryCache(limit) {
  while (phone.imageMemoryCache.reduce((sum, { bytes }) => sum + bytes, 0) > limit)
    phone.imageMemoryCache.shift().free();
}

Image.clearDiskCache = async () => phone.imageDiskCache.clear();
Image.clearMemoryCache = async () => trimMemoryCache(0);
Image.configureCache = (config) => {
  if (android) throw new TypeError('ImageModule.configureCache is not a function');
  ({ maxMemoryCost } = config);
};

Image.loadAsync = async ({ uri }, { maxWidth, maxHeight }) => {
  // Android opens a file by its URI's path alone.
  const picture = pictureAt(android ? uri.split('?')[0] : uri);
  const scale = Math.min(1, maxWidth / picture.width, maxHeight / picture.height);
  // Glide keeps each result as a JPEG at 90, and SDWebImage each file as it is.
  const key = android ? [uri, maxWidth, maxHeight].join() : uri;
  const cached = phone.imageDiskCache.has(key);
  phone.imageDiskCache.add(key);

  const bitmap = await decode(picture, scale, { uri, lossy: android && cached });
  phone.steps.push(`decode ${bitmap.width}×${bitmap.height}`);
  // SDWebImage keeps in memory whatever it found on disk, regardless of the cache policy.
  if (cached && !android) {
    phone.imageMemoryCache.push(bitmap.retain());
    trimMemoryCache(maxMemoryCost);
  }
  const { drawable, frames = 0 } = picture;
  const image = {
    width: bitmap.width,
    height: bitmap.height,
    scale: 1,
    bitmap,
    drawable,
    get isAnimated() {
      if (android) return drawable === 'gif';
      if (frames) phone.steps.push(`load ${frames} frames`);
      return frames > 0;
    },
  };
  return nativeObject(image, bitmap.free);
};

export const expoImage = { Image };
