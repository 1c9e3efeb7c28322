import {Screen} from '@/components/Screen';

export function HiddenAuthorsScreen() {
  return <Screen />;
}
