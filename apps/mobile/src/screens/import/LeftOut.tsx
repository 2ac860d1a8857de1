import type { Plan } from '@farm/domain/import/plan';
import { explainProblem, type RowProblem } from '@farm/domain/import/rowProblems';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { List } from '@/components/List';
import { Row, SectionTitle } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';

/** Accounts for every row that adds nothing. */
export function LeftOut({ plan, namesSheets }: { plan: Plan; namesSheets: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const [open, setOpen] = useState<'problems' | 'notEntries'>();
  const { problems, notEntries, alreadyThere, waitingRows } = plan;
  if (problems.length + notEntries.length + alreadyThere + waitingRows === 0) return null;
  const placeOf = ({ sheet, line }: RowProblem): string =>
    [namesSheets && sheet, t('imports.leftOut.line', { line })].filter(Boolean).join(' · ');

  return (
    <View className="gap-1">
      <SectionTitle title={t('imports.leftOut.title')} />
      {problems[0] && (
        <Row
          danger
          icon="alert-circle-outline"
          title={t('imports.leftOut.problems', { count: problems.length })}
          detail={`${placeOf(problems[0])} · ${explainProblem(problems[0], t)}`}
          onPress={() => setOpen('problems')}
        />
      )}
      {waitingRows > 0 && (
        <Row icon="help-circle-outline" title={t('imports.leftOut.waiting', { count: waitingRows })} />
      )}
      {alreadyThere > 0 && (
        <Row icon="check-all" title={t('imports.leftOut.alreadyThere', { count: alreadyThere })} />
      )}
      {notEntries.length > 0 && (
        <Row
          icon="sigma"
          title={t('imports.leftOut.notEntries', { count: notEntries.length })}
          onPress={() => setOpen('notEntries')}
        />
      )}
      {open && (
        <Sheet title={t('imports.leftOut.title')} scroll={false} onClose={() => setOpen(undefined)}>
          <List
            items={plan[open]}
            keyOf={({ sheet, line }) => `${sheet} ${line}`}
            header={
              open === 'problems' ? <Text color="muted">{t('imports.leftOut.problemsHint')}</Text> : null
            }
            renderItem={(row) => (
              <Card className="gap-1">
                <Text variant="heading">{placeOf(row)}</Text>
                <Text>{explainProblem(row, t)}</Text>
                <Text variant="caption">{row.cells.filter(Boolean).join(' · ').slice(0, 200)}</Text>
              </Card>
            )}
          />
        </Sheet>
      )}
    </View>
  );
}
