import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

/** Returns a view's height, 0 before its first layout, and the `onLayout` that measures it. */
export function useMeasuredHeight(): [
  number,
  (event: LayoutChangeEvent) => void,
] {
  const [height, setHeight] = useState(0);
  const handleLayout = ({nativeEvent: {layout}}: LayoutChangeEvent) => {
    // A view on a hidden screen measures 0 by 0; it keeps its height for the return.
    if (layout.width !== 0) {
      setHeight(layout.height);
    }
  };
  return [height, handleLayout];
}
