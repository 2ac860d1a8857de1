import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { use, useEffect, useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useConfirm } from './useConfirm';
import { keepDraft } from '@/services/drafts';
import type { Draft } from '@/store/drafts';
import { store, useAccount } from '@/store/store';
import { useTypedForm, type TypedForm } from './useTypedForm';

interface Options<Typed extends FieldValues, Read> {
  /** The same for each opening of the same form. */
  name: string;
  schema: z.ZodType<Read, Typed>;
  start(): Typed;
  /** True for a draft whose save went through just before the app was killed. */
  isSpent?(values: Typed): boolean;
  onDiscard?(values: Typed): void;
}

export interface DraftForm<Typed extends FieldValues, Read> extends TypedForm<Typed, Read> {
  /** Set while the form shows a draft from an earlier run of the app. */
  discardRestored?(): void;
  /** Fills in defaults that became known after the form opened. They do not count as typed. */
  suggest(fields: Partial<Typed>): void;
  /** After a save or a delete: drops the draft, so that the screen can be left without a question. */
  close(): void;
}

/** A form whose contents survive the app being killed, and that asks before Back throws them away. */
export function useDraftForm<Typed extends FieldValues, Read>({
  name,
  schema,
  start,
  isSpent,
  onDiscard,
}: Options<Typed, Read>): DraftForm<Typed, Read> {
  const { t } = useTranslation();
  const { email } = useAccount();
  const confirm = useConfirm();
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  const [blank, setBlank] = useState(start);
  const [restored, setRestored] = useState(() => {
    const kept = store.getState().drafts[name]?.values as Typed | undefined;
    return kept && !isSpent?.(kept) ? { ...blank, ...kept } : undefined;
  });
  const form = useTypedForm(schema, restored ?? blank);
  const { values } = form;
  const changed = Object.keys(blank).some(
    (field) => JSON.stringify(values[field]) !== JSON.stringify(blank[field]),
  );
  const closed = useRef(false);

  const drop = (): void => {
    closed.current = true;
    keepDraft(email, name, undefined);
  };

  useEffect(() => {
    const opener = route && ({ name: route.name, params: route.params } as Draft['route']);
    if (!closed.current) keepDraft(email, name, changed ? { values, route: opener } : undefined);
  }, [email, name, changed, values, route]);

  useEffect(() =>
    navigation?.addListener('beforeRemove', (event) => {
      if (closed.current || !changed) return;
      (event as unknown as { preventDefault(): void }).preventDefault();
      const question = {
        title: t('drafts.leaveTitle'),
        message: t('drafts.leaveMessage'),
        confirmLabel: t('drafts.discard'),
        cancelLabel: t('drafts.keepEditing'),
      };
      void confirm(question).then((agreed) => {
        if (!agreed) return;
        drop();
        onDiscard?.(values);
        navigation.dispatch(event.data.action);
      });
    }),
  );

  return {
    ...form,
    discardRestored:
      restored &&
      (() => {
        onDiscard?.(values);
        form.reset(blank);
        setRestored(undefined);
      }),
    suggest: (fields) => {
      setBlank({ ...blank, ...fields });
      for (const [field, value] of Object.entries(fields)) form.field(field).onChange(value);
    },
    close: drop,
  };
}
