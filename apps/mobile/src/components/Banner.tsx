import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors, TONES, type Tone } from '@/theme/theme';
import { Icon } from './Icon';
import type { IconName } from '@/theme/icons';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props {
  tone: Tone;
  icon: IconName;
  title: string;
  detail?: string;
  action?: { label: string; onPress(): void };
}

export function Banner({ tone, icon, title, detail, action }: Props): ReactElement {
  const { text, ground } = TONES[tone];
  return (
    <View
      role="alert"
      className="flex-row items-center gap-3 rounded-xl px-3"
      style={{ backgroundColor: colors[ground] }}
    >
      <Icon name={icon} color={colors[text]} />
      <View className="flex-1 py-2">
        <Text variant="label" color={text} className="font-semibold">
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" color={text}>
            {detail}
          </Text>
        ) : null}
      </View>
      {action && (
        <Touch onPress={() => action.onPress()} className="max-w-[40%] items-center justify-center">
          <Text variant="label" color={text} className="text-center font-semibold underline">
            {action.label}
          </Text>
        </Touch>
      )}
    </View>
  );
}

export function OfflineBanner({ detail }: { detail?: string }): ReactElement {
  const { t } = useTranslation();
  return <Banner tone="neutral" icon="cloud-off-outline" title={t('common.offline')} detail={detail} />;
}
