import { offerToastPlace, placeToast, showToast } from './toast';

let front;
let shown;
let removers;

function offer(name, liesOver = false) {
  const show = (toast) => (shown[name] = toast?.message);
  removers.push(offerToastPlace({ show, isInFront: () => liesOver || front === name }, liesOver));
  return removers.at(-1);
}

function goTo(name) {
  front = name;
  placeToast();
}

beforeEach(() => {
  [front, shown, removers] = ['form', {}, []];
  offer('journal');
  offer('form');
});
afterEach(() => removers.forEach((remove) => remove()));

test('good news follows the grower, onto a sheet too', () => {
  showToast('Saved');
  goTo('journal');
  expect(shown).toEqual({ journal: 'Saved' });
  const closeSheet = offer('sheet', true);
  expect(shown).toEqual({ sheet: 'Saved' });
  closeSheet();
  expect(shown.journal).toBe('Saved');
});

test('a failure goes when its screen is left', () => {
  showToast('No position', { failed: true });
  expect(shown).toEqual({ form: 'No position' });
  goTo('journal');
  expect(shown).toEqual({});
});

test('no toast outlasts a sign-out', () => {
  showToast('Deleted');
  removers.forEach((remove) => remove());
  offer('signIn', true);
  expect(shown.signIn).toBeUndefined();
});
