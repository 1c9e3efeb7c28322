import {type RefObject, useEffect, useRef} from 'react';
import type {ViewInstance} from 'react-native';

import {moveFocus} from '@/utils/focus';

/** Returns the ref of a view that takes the focus when the caller mounts. */
export function useFocusOnMount(): RefObject<ViewInstance | null> {
  const viewRef = useRef<ViewInstance>(null);
  useEffect(() => moveFocus(viewRef.current), []);
  return viewRef;
}
