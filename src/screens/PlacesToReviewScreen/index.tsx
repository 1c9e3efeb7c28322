import {Screen} from '@/components/Screen';

export function PlacesToReviewScreen() {
  return <Screen />;
}
