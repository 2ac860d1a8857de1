import { SECOND_MS } from '@farm/domain/durations';

interface ToastOptions {
  failed?: boolean;
  action?: { label: string; onPress(): void };
}

/** A screen or a sheet, each of which has a place for the toast. */
export interface ToastPlace {
  isInFront(): boolean;
  show(toast: Toast | undefined): void;
}

export interface Toast extends ToastOptions {
  message: string;
  hide(): void;
}

/** Those that lie over the others come first. */
let places: ToastPlace[] = [];
let current: { toast: Toast; raisedOn?: ToastPlace } | undefined;
let timer: ReturnType<typeof setTimeout>;

const frontPlace = (): ToastPlace | undefined => places.find((place) => place.isInFront());

function drop(): void {
  clearTimeout(timer);
  current = undefined;
}

/** Good news follows the grower to the next screen. A failure stays behind with its cause. */
export function placeToast(): void {
  const front = frontPlace();
  if (current?.toast.failed && current.raisedOn !== front) drop();
  for (const place of places) place.show(place === front ? current?.toast : undefined);
}

/** Returns the function that takes the place away again. */
export function offerToastPlace(place: ToastPlace, liesOver: boolean): () => void {
  places = liesOver ? [place, ...places] : [...places, place];
  placeToast();
  return () => {
    places = places.filter((other) => other !== place);
    // All the screens go at sign-out, and the next grower must not be offered an Undo.
    if (places.length === 0) drop();
    placeToast();
  };
}

export function hideToast(message: string): void {
  if (current?.toast.message !== message) return;
  drop();
  placeToast();
}

export function showToast(message: string, options: ToastOptions = {}): void {
  const hide = (): void => hideToast(message);
  clearTimeout(timer);
  timer = setTimeout(hide, (options.action || options.failed ? 8 : 2.5) * SECOND_MS);
  current = { toast: { ...options, message, hide }, raisedOn: frontPlace() };
  placeToast();
}
