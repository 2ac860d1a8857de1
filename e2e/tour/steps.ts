import { button } from '../support/steps';

export const tapStart = (page, start) =>
  button(page, new RegExp(`^${start}`))
    .first()
    .click();

export async function goBack(page, t, times = 1) {
  for (let step = 0; step < times; step++) await button(page, t('common.back')).last().click();
}
