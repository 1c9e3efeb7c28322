import {Screen} from '@/components/Screen';

export function DisplayNameScreen() {
  return <Screen />;
}
