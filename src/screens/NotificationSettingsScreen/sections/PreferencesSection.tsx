import Clock from 'lucide-react-native/icons/clock';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {usePrefsQuery, useUpdatePrefs} from '@/api/notifications';
import {ErrorNotice} from '@/components/ErrorNotice';
import {ErrorState} from '@/components/ErrorState';
import {Notice} from '@/components/Notice';
import {ScreenScrollView} from '@/components/ScreenScrollView';
import {SwitchRow} from '@/components/form/SwitchRow';
import {useErrorMessage} from '@/hooks/useErrorMessage';

import {PreferencesSkeleton} from '../components/PreferencesSkeleton';
import {PushPermissionNotice} from '../components/PushPermissionNotice';

const PREFERENCES = [
  {name: 'placeUpdates', type: 'placeUpdate'},
  {name: 'badgeAwarded', type: 'badgeAwarded'},
  {name: 'monthlyReminder', type: 'reminder'},
] as const;

export function PreferencesSection() {
  const {t} = useTranslation('notifications');
  const getErrorMessage = useErrorMessage();
  const query = usePrefsQuery();
  const update = useUpdatePrefs();

  if (query.isPending) {
    return <PreferencesSkeleton rowCount={PREFERENCES.length} />;
  }
  if (query.isLoadingError) {
    return (
      <ScreenScrollView>
        <ErrorState
          title={t('settings.loadError')}
          onRetry={() => query.refetch()}
        />
      </ScreenScrollView>
    );
  }
  const prefs = update.isPending ? update.variables : query.data;
  return (
    // The bar keeps a failure in view, wherever the list has scrolled to.
    <ScreenScrollView
      actions={
        update.isError && (
          <ErrorNotice
            message={t('settings.saveError', {
              cause: getErrorMessage(update.error),
            })}
            onRetry={() => update.mutate(update.variables)}
          />
        )
      }>
      <View className="gap-4 px-gutter pt-2">
        <PushPermissionNotice />
        <View>
          {PREFERENCES.map(({name, type}) => (
            <View key={name} className="border-b border-divider">
              <SwitchRow
                title={t(`type.${type}.setting`)}
                description={t(`type.${type}.description`)}
                isOn={prefs[name]}
                onChange={isOn => update.mutate({...prefs, [name]: isOn})}
              />
            </View>
          ))}
        </View>
        <Notice tone="neutral" icon={Clock} message={t('settings.delay')} />
      </View>
    </ScreenScrollView>
  );
}
