import { newReportSchema, type NewReport } from '@farm/domain/community/reports';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { Sheet } from '@/components/Sheet';
import { showToast } from '@/services/toast';
import { useTypedForm } from '@/hooks/useTypedForm';
import type { ApiFailure } from '@/store/http';
import { useDecideReportMutation, useReportMutation } from '@/store/communityApi';
import { useAccount } from '@/store/store';

type Props = Omit<NewReport, 'reason'> & { onClose(): void };

/** Toasts and dialogs lie under a sheet on a phone, so this one shows its failure and its question itself. */
export function ReportSheet({ onClose, ...target }: Props): ReactElement {
  const { t } = useTranslation();
  const [report] = useReportMutation();
  const [decideReport] = useDecideReportMutation();
  const { isModerator } = useAccount().profile;
  const form = useTypedForm(newReportSchema, { ...target, reason: '' });
  const [leaving, setLeaving] = useState(false);

  const submit = form.handleSubmit(async (typed) => {
    try {
      const { id, status } = await report(typed).unwrap();
      // A moderator's own report is the record by which the thing can be found and restored.
      if (isModerator) await decideReport({ id, hidden: true }).unwrap();
      onClose();
      const outcome = status === 'dismissed' ? 'reports.reviewed' : 'reports.sent';
      showToast(t(isModerator ? 'moderation.nowHidden' : outcome));
    } catch (failure) {
      form.setError('reason', { message: (failure as ApiFailure).message });
    }
  });

  return (
    <Sheet
      title={t(`reports.action.${target.targetType}`)}
      onClose={() => (form.values.reason.trim() && !leaving ? setLeaving(true) : onClose())}
      footer={
        <Button
          label={t(isModerator ? 'reports.hideNow' : 'reports.send')}
          busy={form.formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      {leaving && (
        <Banner
          tone="caution"
          icon="alert-outline"
          title={t('reports.leaveQuestion')}
          action={{ label: t('drafts.discard'), onPress: onClose }}
        />
      )}
      <TextField
        label={t('reports.reason')}
        hint={t('reports.hint')}
        {...form.input('reason')}
        multiline
        autoFocus
      />
    </Sheet>
  );
}
