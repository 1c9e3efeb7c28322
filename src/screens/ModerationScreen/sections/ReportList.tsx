import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {type Ruling, useReportsQuery} from '@/api/moderation';
import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {PagedList} from '@/components/PagedList';
import {SectionBand} from '@/components/Separators';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {ReportRow} from '../components/ReportRow';
import {RulingSheet} from '../modals/RulingSheet';

export function ReportList() {
  const {t} = useTranslation('moderation');
  const navigation = useAppNavigation();
  const query = useReportsQuery();
  const [pendingRuling, setPendingRuling] = useState<Ruling | null>(null);
  return (
    <>
      <PagedList
        query={query}
        items={query.data?.pages.flatMap(page => page.reports) ?? []}
        errorTitle={t('loadError')}
        ItemSeparatorComponent={SectionBand}
        renderItem={({item}) => (
          <ReportRow report={item} onRule={setPendingRuling} />
        )}
        emptyState={
          <EmptyState
            icon={ShieldCheck}
            title={t('empty.title')}
            message={t('empty.message')}>
            <Button
              variant="secondary"
              title={t('empty.action')}
              onPress={() => navigation.popToTop()}
            />
          </EmptyState>
        }
      />
      {pendingRuling && (
        <RulingSheet
          ruling={pendingRuling}
          onClose={() => setPendingRuling(null)}
        />
      )}
    </>
  );
}
