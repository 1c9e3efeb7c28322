import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

/** Returns a view's height, 0 before its first layout, and the `onLayout` that measures it. */
export function useMeasuredHeight(): [
  number,
  (event: LayoutChangeEvent) => void,
] {
  const [height, setHeight] = useState(0);
  return [height, event => setHeight(event.nativeEvent.layout.height)];
}
