import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import {
  useForm,
  useWatch,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type PathValue,
  type UseFormReturn,
  type UseFormSubscribe,
} from 'react-hook-form';
import type { z } from 'zod';
import { hideToast, showToast } from '@/services/toast';
import { i18n } from '@/i18n/i18n';
import type { ApiFailure } from '@/store/http';

interface Focusable {
  focus(): void;
}

export interface Bound<Value> {
  value: Value;
  onChange(value: Value): void;
  error: string | undefined;
}

export interface TypedForm<Typed extends FieldValues, Read> extends UseFormReturn<Typed, unknown, Read> {
  values: Typed;
  errors: FieldErrors<Typed>;
  /** The props of one field: `<TextField label="Name" {...form.field('name')} />`. */
  field<Name extends keyof Typed & string>(name: Name): Bound<Typed[Name]>;
  /** The same for a text input, which then takes the focus, and so scrolls into view, when it is wrong. */
  input<Name extends keyof Typed & string>(name: Name): Bound<Typed[Name]> & { ref(input: unknown): void };
  /** Puts the server's refusal under its fields, or in a toast. */
  showFailure(failure: unknown): void;
}

const hasAny = (errors: object): boolean => Object.keys(errors).length > 0;

/** `formState.errors` would draw the whole form again at each save, to say that there are still none. */
function useErrors<Typed extends FieldValues>(subscribe: UseFormSubscribe<Typed>): FieldErrors<Typed> {
  const [shown, show] = useState<FieldErrors<Typed>>({});
  useEffect(
    () =>
      subscribe({
        formState: { errors: true },
        callback: ({ errors = {} }) =>
          show((last) => (hasAny(last) || hasAny(errors) ? ({ ...errors } as FieldErrors<Typed>) : last)),
      }),
    [subscribe],
  );
  return shown;
}

/** A form that holds what was typed, and reads it with a schema made of the domain's rules. */
export function useTypedForm<Typed extends FieldValues, Read>(
  schema: z.ZodType<Read, Typed>,
  initial: Typed,
): TypedForm<Typed, Read> {
  const form = useForm<Typed, unknown, Read>({
    resolver: zodResolver(schema),
    defaultValues: initial as DefaultValues<Typed>,
  });
  const values = useWatch({ control: form.control }) as Typed;
  const errors = useErrors(form.subscribe);
  const { isSubmitted } = form.formState;
  const [inputs] = useState(() => new Map<string, Focusable | null>());
  const submitting = useRef<Promise<unknown>>(undefined);
  const hasProblems = hasAny(errors);
  useEffect(() => (hasProblems ? () => hideToast(i18n.t('common.checkFields')) : undefined), [hasProblems]);

  const field = <Name extends keyof Typed & string>(name: Name): Bound<Typed[Name]> => ({
    value: values[name],
    error: errors[name]?.message as string | undefined,
    onChange: (value) => {
      form.setValue(name as string as Path<Typed>, value as PathValue<Typed, Path<Typed>>, {
        shouldDirty: true,
      });
      // One field's value can mend another's error.
      if (isSubmitted) void form.trigger();
    },
  });

  const showProblems = (problems: FieldErrors<Typed>): void => {
    // On a small screen the field's own message can be out of view.
    showToast(i18n.t('common.checkFields'), { failed: true });
    // The field scrolls into what room the toast has left.
    requestAnimationFrame(() => [...inputs].find(([name, input]) => input && problems[name])?.[1]?.focus());
  };

  return {
    ...form,
    values,
    errors,
    field,
    input: (name) => ({ ...field(name), ref: (input) => void inputs.set(name, input as Focusable | null) }),
    // A second tap can come before the button is drawn as busy.
    handleSubmit: (onValid) => async () => {
      submitting.current ??= form
        .handleSubmit(onValid, showProblems)()
        .finally(() => (submitting.current = undefined));
      await submitting.current;
    },
    showFailure: (failure) => {
      const { fields = {}, message } = failure as ApiFailure;
      const shown = Object.entries(fields).filter(([name]) => name in values);
      for (const [name, problem] of shown) form.setError(name as Path<Typed>, { message: problem });
      if (shown.length === 0) showToast(message, { failed: true });
    },
  };
}
