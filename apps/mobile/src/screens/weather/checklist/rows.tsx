import { cropsLine, type CoverRow } from '@farm/domain/advice/checklist';
import type { Plot } from '@farm/domain/logbook/records';
import { isOutdoors } from '@farm/domain/weather/events';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Tag } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { useWeatherFormats } from '@/hooks/useWeather';
import { useOpenWarning } from '@/hooks/useWeatherPlace';
import { colors } from '@/theme/theme';
import type { TickState } from './useTicks';

interface Low {
  plot: Plot;
  lowC: number;
}

function LowButton({ plot, lowC }: Low): ReactElement {
  const { t, celsius } = useWeatherFormats();
  const open = useOpenWarning();
  return (
    <Touch
      aria-label={t('frostChecklist.weatherOf', { low: celsius(lowC), plot: plot.name })}
      onPress={() => open({ plotId: plot.id })}
      className="flex-row items-center self-stretch pl-2 pr-1"
    >
      <Text variant="heading" color="cold">
        {celsius(lowC)}
      </Text>
      <Icon name="chevron-right" size={20} color={colors.muted} />
    </Touch>
  );
}

interface Props {
  row: CoverRow;
  state: TickState;
  onToggle(): void;
}

export function RowToCover({ row, state, onToggle }: Props): ReactElement {
  const formats = useWeatherFormats();
  const { t } = formats;
  const isDone = state !== 'open';
  return (
    <View
      testID="bed-to-cover"
      className={`flex-row rounded-xl border ${isDone ? 'border-accent-tint bg-accent-tint' : 'border-hairline'}`}
    >
      <Touch
        role="checkbox"
        aria-checked={isDone}
        // Its entry is changed or deleted in the Journal.
        aria-disabled={state === 'logged'}
        onPress={() => state !== 'logged' && onToggle()}
        className="flex-1 flex-row items-center gap-3 py-2.5 pl-3"
      >
        <View
          className={`h-9 w-9 items-center justify-center rounded-full border-2 border-accent ${isDone ? 'bg-accent' : 'bg-page'}`}
        >
          {isDone && <Icon name="check" color={colors.page} />}
        </View>
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="heading" className="shrink">
              {row.plot.name}
            </Text>
            {state === 'logged' && <Tag label={t('frostChecklist.logged')} tone="accent" />}
          </View>
          <Text variant="caption" color="ink">
            {cropsLine(row, formats)}
          </Text>
          {!isOutdoors(row.plot) && <Text variant="caption">{t('frostChecklist.underGlass')}</Text>}
        </View>
      </Touch>
      <LowButton {...row} />
    </View>
  );
}

export function RowNotAtRisk(low: Low): ReactElement {
  return (
    <View testID="bed-not-at-risk" className="flex-row items-center">
      <Text className="flex-1">{low.plot.name}</Text>
      <LowButton {...low} />
    </View>
  );
}
