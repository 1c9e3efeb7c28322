import {Screen} from '@/components/Screen';

export function MyNeedsScreen() {
  return <Screen />;
}
