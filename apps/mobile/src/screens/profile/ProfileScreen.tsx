import type { ProfileEdit } from '@farm/domain/account/profile';
import { findRegion } from '@farm/domain/regions';
import { LANGUAGES, type Language } from '@farm/domain/texts/translations';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '@/navigation/routes';
import { Avatar } from '@/components/Avatar';
import { IconButton } from '@/components/Button';
import { PickerSheet } from '@/components/form/PickerSheet';
import { Row, SectionTitle } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { SignInBanner } from '@/components/SignInBanner';
import { Text } from '@/components/Text';
import { showToast } from '@/services/toast';
import { useSyncStatus } from '@/hooks/useLogbook';
import { AlertChoices } from '@/components/weather/AlertChoices';
import type { ApiFailure } from '@/store/http';
import { useWaitingShares } from '@/hooks/useShareOf';
import { chooseLanguage } from '@/services/language';
import { rememberProfile } from '@/services/session';
import { useEditProfileMutation } from '@/store/accountApi';
import { useAccount } from '@/store/store';
import { DeleteAccountRow, SignOutRow } from './AccountRows';
import { PrivacyFields } from '@/components/profile/ProfileFields';

function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-2">
      <SectionTitle title={title} />
      {children}
    </View>
  );
}

function LanguageRow({
  value,
  onChange,
}: {
  value: Language;
  onChange(language: Language): void;
}): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const pick = (language: Language): void => {
    setOpen(false);
    onChange(language);
  };
  return (
    <>
      <Row
        icon="translate"
        title={t('profile.language')}
        detail={t(`profile.languages.${value}`)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PickerSheet
          title={t('profile.language')}
          options={LANGUAGES.map((language) => ({
            value: language,
            label: t(`profile.languages.${language}`),
          }))}
          selected={[value]}
          onPick={pick}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation();
  const { pending, photos } = useSyncStatus();
  const unsynced = pending.size + photos.length + useWaitingShares();
  const account = useAccount();
  const [editProfile, { isLoading, originalArgs }] = useEditProfileMutation();
  // A control shows its new value at once, and goes back if the server does not take it.
  const profile = { ...account.profile, ...(isLoading && originalArgs) };
  const change = (edit: ProfileEdit): Promise<void> =>
    editProfile(edit)
      .unwrap()
      .then(rememberProfile, ({ message }: ApiFailure) => showToast(message, { failed: true }));

  return (
    <Screen title={t('profile.title')} offline={{ detail: t('profile.needsConnection') }}>
      <SignInBanner />
      <View className="flex-row items-center gap-3">
        <Avatar name={profile.displayName ?? ''} size={56} />
        <View className="flex-1">
          <Text variant="title">{profile.displayName}</Text>
          <Text variant="caption">
            {t('profile.levelAndRegion', {
              level: t(`levels.${profile.level}`),
              region: findRegion(profile.region)?.name,
            })}
          </Text>
        </View>
        <IconButton
          icon="pencil-outline"
          label={t('profile.edit')}
          onPress={() => navigation.navigate('ProfileForm')}
        />
      </View>
      <Section title={t('profile.privacy')}>
        <PrivacyFields
          visibility={{ value: profile.visibility, onChange: (visibility) => change({ visibility }) }}
          shareLocation={{
            value: profile.shareLocation,
            onChange: (shareLocation) => change({ shareLocation }),
          }}
        />
      </Section>
      <Section title={t('profile.preferences')}>
        <LanguageRow value={profile.language} onChange={(language) => chooseLanguage(account, language)} />
      </Section>
      <Section title={t('warningAlerts.title')}>
        <AlertChoices
          byMail={{ value: profile.alertsByMail, onChange: (alertsByMail) => change({ alertsByMail }) }}
        />
      </Section>
      <Section title={t('profile.data')}>
        <Row
          icon="cloud-sync-outline"
          title={t('sync.title')}
          detail={unsynced > 0 ? t('profile.pending', { count: unsynced }) : undefined}
          onPress={() => navigation.navigate('Sync')}
        />
        <Row
          icon="file-delimited-outline"
          title={t('profile.export')}
          onPress={() => navigation.navigate('Export')}
        />
      </Section>
      <Section title={t('profile.account')}>
        <SignOutRow unsynced={unsynced} />
        <DeleteAccountRow />
      </Section>
      <Text variant="caption" className="text-center">
        {t('profile.credit')}
      </Text>
    </Screen>
  );
}
