import { PixelRatio, Platform, StyleSheet } from 'react-native';

import { allocate } from './bitmaps';
import { nativeWork, phone, writePicture } from './state';

export async function captureRef({ props }, options) {
  if (props.collapsable !== false) throw new Error('The view was flattened');
  if (options.width || options.height) throw new Error('The capture would be resampled');
  if (Platform.OS === 'ios' && !options.useRenderInContext)
    throw new Error('The capture may be blank');
  const { width, height } = StyleSheet.flatten(props.style);
  const size = {
    width: Math.round(width * PixelRatio.get()),
    height: Math.round(height * PixelRatio.get()),
  };
  const bitmap = allocate(size);
  phone.steps.push(`capture ${options.quality}`);
  await nativeWork();
  bitmap.free();
  const uri = writePicture('ReactNative', size);
  const result = Platform.OS === 'ios' ? uri.replace('file://', '') : uri;
  phone.unreleased.add(result);
  return result;
}

export const releaseCapture = (result) => phone.unreleased.delete(result);
