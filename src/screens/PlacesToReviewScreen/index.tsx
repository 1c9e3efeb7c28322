import Pencil from 'lucide-react-native/icons/pencil';
import {useTranslation} from 'react-i18next';

import {MemberScreen} from '@/components/MemberScreen';

import {PlacesToReviewList} from './sections/PlacesToReviewList';

export function PlacesToReviewScreen() {
  const {t} = useTranslation('saved', {keyPrefix: 'toReview'});
  return (
    <MemberScreen
      title={t('title')}
      signedOutIcon={Pencil}
      signedOutMessage={t('signedOut')}>
      <PlacesToReviewList />
    </MemberScreen>
  );
}
