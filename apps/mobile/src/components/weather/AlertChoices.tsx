import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { SwitchRow } from '@/components/Row';
import { showToast } from '@/services/toast';
import { i18n } from '@/i18n/i18n';
import { setAlerts } from '@/services/weather/warningAlerts';
import { useAccount, useAppSelector } from '@/store/store';
import { usePlots } from '@/hooks/useWeather';

async function turnAlerts(wanted: boolean): Promise<void> {
  try {
    const isOn = await setAlerts(wanted);
    if (wanted)
      showToast(i18n.t(isOn ? 'warningAlerts.turnedOn' : 'warningAlerts.refused'), { failed: !isOn });
  } catch {
    showToast(i18n.t('common.saveFailed'), { failed: true });
  }
}

/** Both kinds of alert. Mail is a field of the profile, and notifications are a setting of this device. */
export function AlertChoices({
  byMail,
}: {
  byMail: { value: boolean; onChange(value: boolean): void };
}): ReactElement {
  const { t } = useTranslation();
  const isOnPhone = useAppSelector((state) => state.weather.alertsOn === true);
  return (
    <>
      <SwitchRow
        icon="email-outline"
        title={t('warningAlerts.byMail')}
        detail={t('warningAlerts.byMailDetail')}
        value={byMail.value}
        onChange={byMail.onChange}
      />
      <SwitchRow
        icon="bell-outline"
        title={t('warningAlerts.onPhone')}
        detail={t('warningAlerts.onPhoneDetail')}
        value={isOnPhone}
        onChange={(wanted) => void turnAlerts(wanted)}
      />
    </>
  );
}

/** Shown on Weather until the grower has chosen either kind, or said no. */
export function AlertsOffer(): ReactElement | null {
  const { t } = useTranslation();
  const isUndecided = useAppSelector((state) => state.weather.alertsOn === null);
  const { alertsByMail } = useAccount().profile;
  if (usePlots().length === 0 || !isUndecided || alertsByMail) return null;
  return (
    <Banner
      tone="accent"
      icon="bell-outline"
      title={t('warningAlerts.offer')}
      detail={t('warningAlerts.offerDetail')}
      action={{ label: t('warningAlerts.turnOn'), onPress: () => void turnAlerts(true) }}
    />
  );
}
