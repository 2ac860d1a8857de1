import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/store/store';
import { Button } from '../Button';

/** The main button of a form that saves on the server, not in the logbook. */
export function OnlineSaveButton(props: { busy: boolean; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  return <Button label={t('common.save')} disabled={!useOnline()} {...props} />;
}
