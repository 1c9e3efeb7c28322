import {useSetAtom} from 'jotai';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Avatar} from '@/components/Avatar';
import {Button} from '@/components/Button';
import {Text} from '@/components/Text';
import {
  type HiddenAuthor,
  unhideAuthorAtom,
} from '@/features/hiddenAuthors/hiddenAuthors';
import {useToast} from '@/hooks/useToast';

export function HiddenAuthorRow({author}: {author: HiddenAuthor}) {
  const {t} = useTranslation('card', {keyPrefix: 'hiddenAuthors'});
  const showToast = useToast();
  const unhideAuthor = useSetAtom(unhideAuthorAtom);
  const name = author.authorName;
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-3 px-gutter py-3">
      <View className="max-w-full flex-row items-center gap-3">
        <Avatar name={name} />
        <Text weight="semibold" className="shrink">
          {name}
        </Text>
      </View>
      <Button
        isCompact
        variant="secondary"
        title={t('show')}
        label={t('showLabel', {name})}
        onPress={() => {
          unhideAuthor(author.userId);
          showToast(t('shown', {name}));
        }}
      />
    </View>
  );
}
