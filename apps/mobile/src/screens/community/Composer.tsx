import { text } from '@farm/domain/input/fields';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { IconButton } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { useDraftForm } from '@/hooks/useDraftForm';
import { newId } from '@/services/ids';
import { colors } from '@/theme/theme';

interface Props {
  /** Names the draft. */
  name: string;
  label: string;
  maxLength: number;
  disabled: boolean;
  /** A second try of the same text has the same id. */
  onSend(id: string, text: string): Promise<{ data?: unknown; error?: unknown } | undefined>;
}

/** The field under comments and chat. What is typed stays until the server has taken it. */
export function Composer({ name, label, maxLength, disabled, onSend }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useDraftForm({
    name,
    schema: z.object({ text: text(1, maxLength) }),
    start: () => ({ text: '' }),
  });
  const unanswered = useRef<{ id: string; text: string }>(undefined);
  const canSend = !disabled && !form.formState.isSubmitting && form.values.text.trim() !== '';

  const send = async ({ text }: { text: string }): Promise<void> => {
    const typed = form.getValues('text');
    if (unanswered.current?.text !== text) unanswered.current = { id: newId(), text };
    const answer = await onSend(unanswered.current.id, text);
    if (!answer) return;
    if (answer.error) return form.showFailure(answer.error);
    unanswered.current = undefined;
    // On a slow link the next message may have been begun already.
    const now = form.getValues('text');
    form.setValue('text', now.startsWith(typed) ? now.slice(typed.length) : now);
  };
  const submit = (): void => void (canSend && form.handleSubmit(send)());
  const input = form.input('text');

  return (
    <View className="flex-row items-end gap-2">
      <View className="flex-1">
        <TextField
          bare
          label={label}
          {...input}
          onChange={(typed) => {
            form.setValue('text', typed);
            form.clearErrors();
          }}
          returnKeyType="send"
          submitBehavior="submit"
          onSubmitEditing={submit}
          // In a browser, Enter submits no field that has several lines.
          onKeyPress={(event) => {
            if (event.nativeEvent.key !== 'Enter') return;
            event.preventDefault();
            submit();
          }}
          multiline
          className="max-h-36 leading-6 web:[field-sizing:content]"
          style={{ minHeight: 48 }}
        />
      </View>
      <IconButton
        icon="send"
        color={colors['accent-text']}
        label={t('chat.send')}
        disabled={!canSend}
        onPress={submit}
      />
    </View>
  );
}
