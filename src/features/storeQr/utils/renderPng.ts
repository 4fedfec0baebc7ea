import { Platform } from 'react-native';
import type Svg from 'react-native-svg';

const IMAGE_SIZE = 1024;

/** Returns the drawing as a base64 PNG. */
export function renderPng(svg: Svg): Promise<string> {
  // Given a size, iOS enlarges the canvas but not the drawing. Without one it renders at the screen's pixel density.
  const options = Platform.OS === 'ios' ? undefined : { width: IMAGE_SIZE, height: IMAGE_SIZE };
  return new Promise((resolve) => svg.toDataURL(resolve, options));
}
