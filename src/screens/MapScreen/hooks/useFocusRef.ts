import {type RefObject, useEffect, useRef} from 'react';
import type {ViewInstance} from 'react-native';

import {moveFocus} from '@/utils/focus';

/** Returns a ref whose view takes the focus when `shouldFocus` becomes true. */
export function useFocusRef(
  shouldFocus: boolean,
): RefObject<ViewInstance | null> {
  const ref = useRef<ViewInstance>(null);
  useEffect(() => {
    if (shouldFocus) {
      moveFocus(ref.current);
    }
  }, [shouldFocus]);
  return ref;
}
