import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { SwitchRow } from '@/components/Row';
import { showToast } from '@/services/toast';
import { i18n } from '@/i18n/i18n';
import { setAlerts } from '@/services/weather/warningAlerts';
import { useAppSelector } from '@/store/store';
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

/** The setting, for Profile. */
export function WarningAlertsRow(): ReactElement {
  const { t } = useTranslation();
  const isOn = useAppSelector((state) => state.weather.alertsOn === true);
  return (
    <SwitchRow
      icon="bell-outline"
      title={t('warningAlerts.title')}
      detail={t('warningAlerts.detail')}
      value={isOn}
      onChange={(wanted) => void turnAlerts(wanted)}
    />
  );
}

/** Shown on Weather until the grower has answered once. */
export function AlertsOffer(): ReactElement | null {
  const { t } = useTranslation();
  const isUndecided = useAppSelector((state) => state.weather.alertsOn === null);
  if (usePlots().length === 0 || !isUndecided) return null;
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
