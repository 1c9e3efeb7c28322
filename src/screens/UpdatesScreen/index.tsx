import {Screen} from '@/components/Screen';

export function UpdatesScreen() {
  return <Screen />;
}
