import { sizeKey, type Answers, type Question } from '@farm/domain/import/questions';
import { readNumber } from '@farm/domain/input/typedNumber';
import { measureName } from '@farm/domain/logbook/measures';
import type { Plot } from '@farm/domain/logbook/records';
import { speciesName } from '@farm/domain/species';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import type { Option } from '@/components/form/Choice';
import { PickerField } from '@/components/form/PickerField';
import { NumberField } from '@/components/form/TextField';
import { useFormats } from '@/i18n/formats';

export interface Answering {
  answers: Answers;
  onAnswer(key: string, answer: string | undefined): void;
  plots: readonly Plot[];
  newPlots: readonly Plot[];
  /** Whether there are several sheets to tell apart. */
  namesSheets: boolean;
}

type Props<Kind> = Answering & { question: Extract<Question, { kind: Kind }> };

export function YearAnswer({ question, onAnswer }: Props<'year'>): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const type = (text: string): void => {
    setTyped(text);
    onAnswer(question.key, /^\d{4}$/.test(text) ? text : undefined);
  };
  return (
    <NumberField
      label={t('imports.questions.yearLabel')}
      inputMode="numeric"
      maxLength={4}
      value={typed}
      onChange={type}
    />
  );
}

interface SizeProps {
  label: string;
  unit: 'g' | 'l';
  onSize(size: string | undefined): void;
}

function SizeField({ label, unit, onSize }: SizeProps): ReactElement {
  const { t } = useTranslation();
  const { decimalMark } = useFormats();
  const [{ value, error }, setField] = useState({ value: '', error: '' });
  const type = (text: string): void => {
    const reading = readNumber(text, decimalMark);
    const why =
      'problem' in reading
        ? String(t(`problems.${reading.problem}`, { replace: reading.values } as never))
        : '';
    setField({ value: text, error: why });
    onSize(
      'value' in reading && reading.value ? String(reading.value / (unit === 'g' ? 1000 : 1)) : undefined,
    );
  };
  return (
    <NumberField label={label} suffix={t(`units.${unit}`)} value={value} error={error} onChange={type} />
  );
}

export function SizeAnswer({ question, onAnswer }: Props<'size'>): ReactElement {
  const { t } = useTranslation();
  const [isByCrop, setByCrop] = useState(false);
  const { measure, unit, species } = question;
  const field = (label: string, of?: string): ReactElement => (
    <SizeField
      key={of}
      label={label}
      unit={unit === 'kg' ? 'g' : 'l'}
      onSize={(size) => onAnswer(sizeKey(measure, unit, of), size)}
    />
  );
  return (
    <>
      {field(t('imports.questions.sizeLabel', { measure: measureName(measure, 1, t) }))}
      {isByCrop && species.map((of) => field(speciesName(of, t), of))}
      {!isByCrop && species.length > 1 && (
        <Button kind="link" label={t('imports.questions.perCrop')} onPress={() => setByCrop(true)} />
      )}
    </>
  );
}

export function PlotAnswer({
  question,
  answers,
  onAnswer,
  plots,
  newPlots,
  namesSheets,
}: Props<'plot'>): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { key, sheet, namesakes } = question;
  const held = (namesakes ?? plots).map(({ id, name, block, areaM2 }) => ({
    value: id,
    label: block ? `${name} · ${block}` : name,
    detail: formats.quantity(areaM2, 'm2'),
  }));
  const asNew = (name: string): Option<string> => ({
    value: name,
    label: name,
    detail: t('imports.questions.newPlot'),
  });
  const likely = namesSheets ? sheet.replace(/\.\w+$/, '') : t('imports.questions.wholeGarden');
  const newNames = [...new Set([likely, ...newPlots.map(({ name }) => name)])].filter(
    (name) => !namesakes && !plots.some((plot) => plot.name === name),
  );
  return (
    <PickerField
      label={t('imports.roles.plot')}
      hint={namesakes ? undefined : t('imports.questions.plotHint')}
      options={[...held, ...newNames.map(asNew)]}
      freeText={namesakes ? undefined : asNew}
      value={answers[key] ?? null}
      onChange={(plot) => onAnswer(key, plot)}
    />
  );
}
