import { createElement, useEffect } from 'react';
import { Platform } from 'react-native';

import { JPEG, PNG } from '../disk';
import { nativeObject, phone, writePicture } from './state';

const CAMERA_PHOTO = { width: 4000, height: 3000 };
const pictureAt = (uri) => phone.pictures.get(uri) ?? CAMERA_PHOTO;

function Image({ onDisplay, ...props }) {
  useEffect(() => {
    onDisplay?.();
  });
  return createElement('ExpoImage', props);
}

Image.clearDiskCache = async () => true;
Image.loadAsync = async ({ uri }, { maxWidth, maxHeight }) => {
  const { width, height, drawable } = pictureAt(uri);
  const scale = Math.min(1, maxWidth / width, maxHeight / height);
  const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
  phone.steps.push(`decode ${size.width}×${size.height}`);
  return nativeObject({ ...size, scale: 1, drawable, isAnimated: drawable === 'gif' });
};

export const expoImage = { Image };

function manipulate(source) {
  if (source.drawable && Platform.OS === 'android')
    throw new Error('The drawable cannot be converted to a bitmap');
  if (typeof source !== 'string' && !phone.unreleased.has(source))
    throw new Error('The shared object was already released');
  let { width, height } = typeof source === 'string' ? pictureAt(source) : source;
  if (typeof source === 'string') phone.steps.push(`decode ${width}×${height}`);

  const become = (step, size) => {
    if (!Object.values(size).every(Number.isInteger) || size.width < 1 || size.height < 1)
      throw new Error(`Invalid ${step}`);
    ({ width, height } = size);
    phone.steps.push(`${step} ${width}×${height}`);
  };
  return nativeObject({
    resize: (size) => become('resize', size),
    crop(rect) {
      if (rect.originX + rect.width > width || rect.originY + rect.height > height)
        throw new Error('x + width must be <= bitmap.width()');
      become('crop', rect);
    },
    renderAsync: async () =>
      nativeObject({
        width,
        height,
        async saveAsync({ format, compress = 1 }) {
          phone.steps.push(`${format} ${compress}`);
          return {
            uri: writePicture('ImageManipulator', { width, height }, format === 'png' ? PNG : JPEG),
          };
        },
      }),
  });
}

export const manipulator = {
  ImageManipulator: { manipulate },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
};
