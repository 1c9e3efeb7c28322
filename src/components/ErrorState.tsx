import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';

import {useIsOnline} from '@/hooks/useIsOnline';

import {Button} from './Button';
import {EmptyState} from './EmptyState';

interface ErrorStateProps {
  /** What failed, such as "Could not load your reviews". */
  title: string;
  onRetry: () => void;
}

/** Replaces content that never loaded. With content on screen, use `ErrorNotice`. */
export function ErrorState({title, onRetry}: ErrorStateProps) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  return (
    <EmptyState
      icon={isOnline ? TriangleAlert : CloudOff}
      title={title}
      message={t(isOnline ? 'errors.tryAgain' : 'errors.offline')}>
      <Button
        variant="secondary"
        icon={RotateCw}
        title={t('retry')}
        onPress={onRetry}
      />
    </EmptyState>
  );
}
