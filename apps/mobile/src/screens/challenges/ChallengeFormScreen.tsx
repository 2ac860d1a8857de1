import { CHALLENGE_LEVELS, METRICS } from '@farm/domain/challenges/challenge';
import { blankChallenge, challengeFormSchema, typedChallenge } from '@farm/domain/challenges/challengeForm';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/navigation/routes';
import { Button } from '@/components/Button';
import { useConfirm } from '@/hooks/useConfirm';
import { Choice } from '@/components/form/Choice';
import { DayField } from '@/components/form/DateFields';
import { OnlineSaveButton } from '@/components/form/OnlineSaveButton';
import { RestoredDraftBanner } from '@/components/form/RestoredDraftBanner';
import { NumberField, TextField } from '@/components/form/TextField';
import { Screen } from '@/components/Screen';
import { showToast } from '@/services/toast';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useFormContext } from '@/hooks/useFormContext';
import { localDay } from '@/i18n/formats';
import { newId } from '@/services/ids';
import { useDeleteChallengeMutation, useSaveChallengeMutation } from '@/store/challengesApi';
import { useOnline } from '@/store/store';

export function ChallengeFormScreen({ navigation, route }: ScreenProps<'ChallengeForm'>): ReactElement {
  const { challenge } = route.params;
  const { t } = useTranslation();
  const { mark, now } = useFormContext();
  const online = useOnline();
  const confirm = useConfirm();
  const [saveChallenge] = useSaveChallengeMutation();
  const [deleteChallenge, deletion] = useDeleteChallengeMutation();
  const form = useDraftForm({
    name: `challenge:${challenge?.id ?? 'new'}`,
    schema: challengeFormSchema(mark),
    start: () => (challenge ? typedChallenge(challenge, mark) : blankChallenge(newId(), localDay(now()))),
  });

  const leave = (message: string): void => {
    form.close();
    showToast(message);
    navigation.goBack();
  };
  const submit = form.handleSubmit((edit) =>
    saveChallenge({ ...edit, id: form.values.id })
      .unwrap()
      .then(() => leave(t('common.saved')), form.showFailure),
  );
  const remove = async (): Promise<void> => {
    const question = {
      title: t('challengeEditor.deleteTitle'),
      message: t('challengeEditor.deleteMessage'),
      confirmLabel: t('common.delete'),
    };
    if (!(await confirm(question))) return;
    await deleteChallenge(form.values.id)
      .unwrap()
      .then(() => leave(t('challengeEditor.deleted')), form.showFailure);
  };

  return (
    <Screen
      title={t(challenge ? 'challengeEditor.edit' : 'challengeEditor.add')}
      footer={<OnlineSaveButton busy={form.formState.isSubmitting} onPress={submit} />}
    >
      <RestoredDraftBanner onDiscard={form.discardRestored} />
      <Choice
        label={t('challengeEditor.metric')}
        {...form.field('metric')}
        options={METRICS.map((value) => ({ value, label: t(`challengeEditor.metrics.${value}`) }))}
      />
      <NumberField label={t('challengeEditor.target')} {...form.input('target')} />
      <TextField
        label={t('challengeEditor.ownTitle')}
        hint={t('challengeEditor.titleHint')}
        {...form.input('title')}
      />
      <Choice
        label={t('challengeEditor.level')}
        {...form.field('level')}
        options={CHALLENGE_LEVELS.map((value) => ({ value, label: t(`challengeEditor.levels.${value}`) }))}
      />
      <DayField label={t('challengeEditor.startsOn')} {...form.field('startsOn')} />
      <DayField label={t('challengeEditor.endsOn')} {...form.field('endsOn')} />
      {challenge && (
        <Button
          kind="danger"
          icon="trash-can-outline"
          label={t('challengeEditor.delete')}
          busy={deletion.isLoading}
          disabled={!online}
          onPress={remove}
        />
      )}
    </Screen>
  );
}
