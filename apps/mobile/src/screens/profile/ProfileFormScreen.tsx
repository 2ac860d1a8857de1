import { profileFormSchema, typedProfile } from '@farm/domain/account/profileForm';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/navigation/routes';
import { OnlineSaveButton } from '@/components/form/OnlineSaveButton';
import { RestoredDraftBanner } from '@/components/form/RestoredDraftBanner';
import { NumberField } from '@/components/form/TextField';
import { Screen } from '@/components/Screen';
import { showToast } from '@/services/toast';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useFormContext } from '@/hooks/useFormContext';
import { rememberProfile } from '@/services/session';
import { useEditProfileMutation } from '@/store/accountApi';
import { useAccount } from '@/store/store';
import { IdentityFields } from '@/components/profile/ProfileFields';

export function ProfileFormScreen({ navigation }: ScreenProps<'ProfileForm'>): ReactElement {
  const { t } = useTranslation();
  const { profile } = useAccount();
  const { mark } = useFormContext();
  const [editProfile] = useEditProfileMutation();
  const form = useDraftForm({
    name: 'profile',
    schema: profileFormSchema(mark),
    edited: profile,
    linked: [['region', 'lat', 'lon']],
    start: () => typedProfile(profile, mark),
  });

  const submit = form.handleSubmit((edit) =>
    editProfile(edit)
      .unwrap()
      .then(async (saved) => {
        form.close();
        await rememberProfile(saved);
        showToast(t('common.saved'));
        navigation.goBack();
      }, form.showFailure),
  );

  return (
    <Screen
      title={t('profile.edit')}
      offline={{ detail: t('profile.needsConnection') }}
      footer={<OnlineSaveButton busy={form.formState.isSubmitting} onPress={submit} />}
    >
      <RestoredDraftBanner onDiscard={form.discardRestored} />
      <IdentityFields form={form} />
      <NumberField
        label={t('profile.hourlyRate')}
        hint={t('profile.hourlyRateHint')}
        suffix={t('profile.perHour')}
        {...form.input('hourlyRateEur')}
      />
    </Screen>
  );
}
