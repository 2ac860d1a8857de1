import { editableProfileSchema, type Profile } from '@farm/domain/account/profile';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useTypedForm } from '@/hooks/useTypedForm';
import { currentLanguage } from '@/i18n/i18n';
import { PlotForm } from '@/components/plots/PlotForm';
import { IdentityFields, PrivacyFields } from '@/components/profile/ProfileFields';
import { rememberProfile, signOut } from '@/services/session';
import { useEditProfileMutation } from '@/store/accountApi';

const schema = editableProfileSchema.omit({ hourlyRateEur: true });

function AboutYou({ onSaved }: { onSaved(profile: Profile): void }): ReactElement {
  const { t } = useTranslation();
  const [editProfile] = useEditProfileMutation();
  const blank: z.input<typeof schema> = {
    displayName: '',
    level: 'amateur',
    region: '',
    lat: null,
    lon: null,
    shareLocation: false,
    visibility: 'public',
    language: currentLanguage(),
  };
  const form = useTypedForm(schema, blank);
  const submit = form.handleSubmit((edit) => editProfile(edit).unwrap().then(onSaved, form.showFailure));

  return (
    <Screen
      title={t('onboarding.title')}
      onBack={signOut}
      footer={<Button label={t('onboarding.continue')} busy={form.formState.isSubmitting} onPress={submit} />}
    >
      <IdentityFields form={form} />
      <PrivacyFields visibility={form.field('visibility')} shareLocation={form.field('shareLocation')} />
      <Row
        icon="currency-eur"
        title={t('onboarding.currency')}
        right={<Text color="muted">{t('onboarding.euro')}</Text>}
      />
    </Screen>
  );
}

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const [saved, setSaved] = useState<Profile>();
  if (!saved) return <AboutYou onSaved={setSaved} />;
  const finish = (): Promise<void> => rememberProfile(saved);
  return (
    <PlotForm
      title={t('onboarding.firstPlot')}
      profile={saved}
      onSaved={finish}
      secondAction={<Button kind="link" label={t('onboarding.skip')} onPress={finish} />}
    />
  );
}
