import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import {useTranslation} from 'react-i18next';

import {MemberScreen} from '@/components/MemberScreen';

import {MyReviewList} from './sections/MyReviewList';

export function MyReviewsScreen() {
  const {t} = useTranslation('myReviews');
  return (
    <MemberScreen
      title={t('title')}
      signedOutIcon={MessageSquareText}
      signedOutMessage={t('signedOut')}>
      <MyReviewList />
    </MemberScreen>
  );
}
