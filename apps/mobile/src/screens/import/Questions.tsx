import type { Question } from '@farm/domain/import/questions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Chip, Tag } from '@/components/Chip';
import { FirstRows } from '@/components/figures/parts';
import { SectionTitle } from '@/components/Row';
import { Text } from '@/components/Text';
import { useFormats } from '@/i18n/formats';
import { PlotAnswer, SizeAnswer, YearAnswer, type Answering } from './AnswerFields';
import { wordsOfQuestion } from './questionWords';

function QuestionCard({ question, ...answering }: Answering & { question: Question }): ReactElement {
  const { t } = useTranslation();
  const { title, options } = wordsOfQuestion(question, t, useFormats());
  const { key, rows } = question;
  return (
    <Card className="mb-3 gap-2" testID="question">
      <View className="flex-row flex-wrap items-center gap-2">
        {rows > 0 ? (
          <Tag tone="caution" label={t('imports.questions.waiting', { count: rows })} />
        ) : (
          <Tag tone="accent" icon="check" label={t('imports.questions.answered')} />
        )}
        {answering.namesSheets && 'sheet' in question && <Text variant="caption">{question.sheet}</Text>}
      </View>
      <Text variant="heading">{title}</Text>
      {options && (
        <View role="radiogroup" aria-label={title} className="flex-row flex-wrap gap-x-2">
          {options.map(({ value, ...chip }) => (
            <Chip
              key={value}
              role="radio"
              {...chip}
              selected={answering.answers[key] === value}
              onPress={() => answering.onAnswer(key, value)}
            />
          ))}
        </View>
      )}
      {question.kind === 'year' && <YearAnswer question={question} {...answering} />}
      {question.kind === 'size' && <SizeAnswer question={question} {...answering} />}
      {question.kind === 'plot' && <PlotAnswer question={question} {...answering} />}
    </Card>
  );
}

/** An answered question stays in its place, where the answer can be changed. */
export function Questions({
  questions,
  ...answering
}: Answering & { questions: Question[] }): ReactElement | null {
  const { t } = useTranslation();
  if (questions.length === 0) return null;
  const count = questions.filter(({ rows }) => rows > 0).length;
  return (
    <View className="-mb-3 gap-3">
      <SectionTitle
        title={t('imports.questions.title')}
        aside={count > 0 ? t('imports.questions.open', { count }) : undefined}
      />
      <FirstRows
        items={questions}
        render={(question) => <QuestionCard key={question.key} question={question} {...answering} />}
      />
    </View>
  );
}
