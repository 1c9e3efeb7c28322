import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, ScrollView, StyleSheet, View} from 'react-native';

import {ErrorState} from '@/components/ErrorState';
import {Spinner} from '@/components/Spinner';

interface FullPhotoProps {
  url: string;
  description: string;
}

export function FullPhoto({url, description}: FullPhotoProps) {
  const {t} = useTranslation(['card', 'common']);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>(
    'loading',
  );
  if (status === 'failed') {
    return (
      <ScrollView contentContainerClassName="grow justify-center">
        <ErrorState
          title={t('photos.loadFailed')}
          onRetry={() => setStatus('loading')}
        />
      </ScrollView>
    );
  }
  return (
    <View className="flex-1 items-center justify-center bg-surface-muted">
      {status === 'loading' && <Spinner label={t('common:loading')} />}
      <Image
        accessible
        aria-label={description}
        source={{uri: url}}
        resizeMode="contain"
        style={StyleSheet.absoluteFill}
        onLoad={() => setStatus('loaded')}
        onError={() => setStatus('failed')}
      />
    </View>
  );
}
