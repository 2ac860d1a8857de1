import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from './useConfirm';

/** Asks before Back throws away what was typed. */
export function useLeaveQuestion(hasUnsaved: () => boolean, discard: () => void): void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const navigation = use(NavigationContext);
  useEffect(() =>
    navigation?.addListener('beforeRemove', (event) => {
      if (!hasUnsaved()) return;
      (event as unknown as { preventDefault(): void }).preventDefault();
      const question = {
        title: t('drafts.leaveTitle'),
        message: t('drafts.leaveMessage'),
        confirmLabel: t('drafts.discard'),
        cancelLabel: t('drafts.keepEditing'),
      };
      void confirm(question).then((agreed) => {
        if (!agreed) return;
        discard();
        navigation.dispatch(event.data.action);
      });
    }),
  );
}
