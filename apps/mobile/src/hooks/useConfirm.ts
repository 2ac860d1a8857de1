import { createContext, use } from 'react';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Nothing is lost by agreeing, so the button is not red. */
  harmless?: boolean;
}
export type Confirm = (question: Question) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm>(async () => false);

/** Asks before something is deleted or given up: `if (await confirm({…}))`. */
export function useConfirm(): Confirm {
  return use(ConfirmContext);
}
