import { Platform } from 'react-native';

import { decode, redraw } from './bitmaps';
import { nativeObject, nativeWork, phone, pictureAt, writePicture } from './state';

async function load(uri) {
  const bitmap = await decode(pictureAt(uri), 1, { uri, lossy: false });
  phone.steps.push(`decode ${bitmap.width}×${bitmap.height}`);
  return bitmap;
}

function transform(bitmap, [step, { originX = 0, originY = 0, width, height }]) {
  if (![originX, originY, width, height].every(Number.isInteger) || width < 1 || height < 1)
    throw new Error(`Invalid ${step}`);
  if (step === 'crop' && (originX + width > bitmap.width || originY + height > bitmap.height))
    throw new Error('x + width must be <= bitmap.width()');
  phone.steps.push(`${step} ${width}×${height}`);
  return redraw(bitmap, { width, height });
}

function imageRef(bitmap) {
  const { width, height } = bitmap;
  async function saveAsync({ format, compress = 1 }) {
    phone.steps.push(`${format} ${compress}`);
    await nativeWork();
    return { uri: writePicture('ImageManipulator', { width, height }, format) };
  }
  return nativeObject({ width, height, bitmap, saveAsync }, bitmap.free);
}

function manipulate(source) {
  if (source.drawable && Platform.OS === 'android')
    throw new Error('The drawable cannot be converted to a bitmap');
  if (typeof source !== 'string' && !phone.unreleased.has(source))
    throw new Error('The shared object was already released');

  const steps = [];
  let result;
  const context = {
    resize: (size) => steps.push(['resize', size]),
    crop: (rect) => steps.push(['crop', rect]),
    async renderAsync() {
      result = steps.reduce(transform, source.bitmap?.retain() ?? (await load(source)));
      await nativeWork();
      return imageRef(result.retain());
    },
  };
  return nativeObject(context, () => result?.free());
}

export const manipulator = {
  ImageManipulator: { manipulate },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
};
