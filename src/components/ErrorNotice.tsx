import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useTranslation} from 'react-i18next';

import {Button} from './Button';
import {Notice} from './Notice';

interface ErrorNoticeProps {
  message: string;
  onRetry?: () => void;
  className?: string;
}

export function ErrorNotice({message, onRetry, className}: ErrorNoticeProps) {
  const {t} = useTranslation();
  return (
    <Notice
      isAnnounced
      tone="negative"
      icon={CircleAlert}
      message={message}
      className={className}>
      {onRetry && (
        <Button
          isCompact
          variant="destructiveText"
          title={t('retry')}
          onPress={onRetry}
        />
      )}
    </Notice>
  );
}
