import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useAdapters} from '@/atoms/adapters';
import {Button} from '@/components/Button';
import {ErrorNotice} from '@/components/ErrorNotice';

export function LinkButton({title, url}: {title: string; url: string}) {
  const {t} = useTranslation('profile');
  const {linking} = useAdapters();
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        title={title}
        onPress={() => linking.openUrl(url).catch(() => setHasFailed(true))}
      />
      {hasFailed && <ErrorNotice message={t('about.linkError')} />}
    </>
  );
}
