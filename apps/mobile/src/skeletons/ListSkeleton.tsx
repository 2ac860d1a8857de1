import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from '@/theme/theme';
import { Circle, Rect, Shimmer } from './shimmer';

const ROW_HEIGHT = 76;

export function ListSkeleton({ rows = 5 }: { rows?: number }): ReactElement {
  const { t } = useTranslation();
  const tops = Array.from({ length: rows }, (_, row) => row * ROW_HEIGHT);
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Shimmer
        width="100%"
        height={rows * ROW_HEIGHT}
        backgroundColor={colors.field}
        foregroundColor={colors.hairline}
        aria-hidden
      >
        {tops.map((top) => (
          <Fragment key={top}>
            <Circle cx={26} cy={top + 38} r={24} />
            <Rect x={64} y={top + 20} rx={7} width="60%" height={14} />
            <Rect x={64} y={top + 44} rx={6} width="38%" height={12} />
          </Fragment>
        ))}
      </Shimmer>
    </View>
  );
}
