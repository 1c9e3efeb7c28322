import type {PropsWithChildren} from 'react';
import {View} from 'react-native';

import {Heading} from '@/components/Heading';
import {SectionBand} from '@/components/Separators';

export function AboutSection({
  title,
  children,
}: PropsWithChildren<{title: string}>) {
  return (
    <>
      <SectionBand />
      <View className="gap-4 px-gutter py-5">
        <Heading>{title}</Heading>
        {children}
      </View>
    </>
  );
}
