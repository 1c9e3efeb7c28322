import {useAtom} from 'jotai';
import Lock from 'lucide-react-native/icons/lock';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {Screen} from '@/components/Screen';
import {ScreenScrollView} from '@/components/ScreenScrollView';
import {LeaveSheet} from '@/features/leaveGuard/LeaveSheet';
import {useLeaveGuard} from '@/features/leaveGuard/useLeaveGuard';
import {
  INITIAL_NEEDS,
  type NeedsProfile,
  needsProfileAtom,
} from '@/features/suitability/needsProfile';
import {useToast} from '@/hooks/useToast';

import {ClearNeedsButton} from './components/ClearNeedsButton';
import {EntranceSection} from './sections/EntranceSection';
import {FacilitiesSection} from './sections/FacilitiesSection';
import {MobilityAidSection} from './sections/MobilityAidSection';

export function MyNeedsScreen() {
  const {t} = useTranslation(['needs', 'common']);
  const showToast = useToast();
  const [savedNeeds, setSavedNeeds] = useAtom(needsProfileAtom);
  const form = useForm<NeedsProfile>({
    defaultValues: savedNeeds ?? INITIAL_NEEDS,
  });
  const {isAsking, leave, stay} = useLeaveGuard(form.formState.isDirty);

  const saveNeeds = form.handleSubmit(needs => {
    setSavedNeeds(needs);
    showToast(t('saved'));
    leave();
  });

  const clearNeeds = () => {
    setSavedNeeds(null);
    leave();
  };

  return (
    <Screen title={t('title')}>
      <ScreenScrollView
        actions={
          <Button title={t('common:save')} onPress={() => saveNeeds()} />
        }>
        <FormProvider {...form}>
          <View className="gap-5 px-gutter pt-2">
            <MobilityAidSection />
            <EntranceSection />
            <FacilitiesSection />
            <Notice tone="neutral" icon={Lock} message={t('privacy')} />
            {savedNeeds && <ClearNeedsButton onClear={clearNeeds} />}
          </View>
        </FormProvider>
      </ScreenScrollView>
      {isAsking && <LeaveSheet onConfirm={leave} onCancel={stay} />}
    </Screen>
  );
}
