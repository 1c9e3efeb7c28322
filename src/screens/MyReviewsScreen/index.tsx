import {Screen} from '@/components/Screen';

export function MyReviewsScreen() {
  return <Screen />;
}
