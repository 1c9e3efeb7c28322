import {AccessibilityInfo, type ViewInstance} from 'react-native';

/** Moves the keyboard's and the screen reader's focus to `view`. */
export function moveFocus(view: ViewInstance | null): void {
  if (view !== null) {
    view.focus();
    AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
  }
}
