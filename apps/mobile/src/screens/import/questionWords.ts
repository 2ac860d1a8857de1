import { DATE_ORDERS } from '@farm/domain/import/cells/dates';
import { LEAVE_OUT, type Question } from '@farm/domain/import/questions';
import { INTERVENTION_TYPES } from '@farm/domain/logbook/interventionTypes';
import { measureName } from '@farm/domain/logbook/measures';
import type { TFunction } from 'i18next';
import type { Option } from '@/components/form/Choice';
import { entryTitle } from '@/i18n/entryWords';
import type { Formats } from '@/i18n/formats';
import { TYPE_LOOKS } from '@/theme/looks';

/** A question whose answer is typed or picked from a long list has no options. */
export function wordsOfQuestion(
  question: Question,
  t: TFunction,
  formats: Formats,
): { title: string; options?: Option<string>[] } {
  const leaveOut = { value: LEAVE_OUT, label: t('imports.questions.leaveOut') };
  switch (question.kind) {
    case 'dates':
      return {
        title: t('imports.questions.dates', { example: question.example }),
        options: DATE_ORDERS.map((value, at) => ({
          value,
          label: formats.date(`2000-${question.days[at]}`, 'd MMMM'),
        })),
      };
    case 'year':
      return { title: t('imports.questions.year', { example: question.example }) };
    case 'separator': {
      const whole = Number(question.example.replace(/\D/, ''));
      return {
        title: t('imports.questions.separator', { replace: question }),
        options: [
          {
            value: 'decimal',
            label: t('imports.questions.about', { value: formats.number(whole / 1000, 1) }),
          },
          { value: 'thousands', label: String(whole) },
        ],
      };
    }
    case 'unit':
      return {
        title: t('imports.questions.unit', { replace: question }),
        options: question.units.map((value) => ({
          value,
          label: value === 'seeds' || value === 'plants' ? t(`units.${value}`) : measureName(value, 2, t),
        })),
      };
    case 'size': {
      const measure = measureName(question.measure, 1, t);
      return { title: t(`imports.questions.${question.unit === 'kg' ? 'weight' : 'volume'}`, { measure }) };
    }
    case 'type':
      return {
        title: t(`imports.questions.${question.word ? 'word' : 'type'}`, { word: question.word }),
        options: [
          ...INTERVENTION_TYPES.map((value) => ({
            value,
            label: t(`types.${value}`),
            icon: TYPE_LOOKS[value].icon,
          })),
          leaveOut,
        ],
      };
    case 'plot':
      return {
        title: t(`imports.questions.${question.namesakes ? 'namesake' : 'plot'}`, {
          name: question.namesakes?.[0]?.name,
        }),
      };
    case 'money':
      return {
        title: t(`imports.questions.${question.ofHarvests ? 'moneyOfHarvests' : 'money'}`, {
          replace: question,
        }),
        options: (['value', 'cost', 'price'] as const)
          .slice(question.ofHarvests ? 0 : 1)
          .map((value) => ({ value, label: t(`imports.questions.moneys.${value}`) })),
      };
    case 'currency':
      return {
        title: t('imports.questions.currency', { sign: question.sign }),
        options: [
          { value: 'keep', label: t('imports.questions.keepFigures') },
          { ...leaveOut, label: t('imports.questions.leaveBlank') },
        ],
      };
    case 'lookalikes': {
      const example = `${entryTitle(question.example, t, formats)}, ${formats.date(question.example.at)}`;
      return {
        title: t('imports.questions.lookalikes', { example }),
        options: [leaveOut, { value: 'add', label: t('imports.questions.add') }],
      };
    }
  }
}
