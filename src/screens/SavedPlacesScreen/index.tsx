import {Screen} from '@/components/Screen';

export function SavedPlacesScreen() {
  return <Screen />;
}
