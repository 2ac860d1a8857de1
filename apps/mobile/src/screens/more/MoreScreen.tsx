import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AppNavigation, Tile } from '@/navigation/routes';
import { Card } from '@/components/Card';
import { IconDisc } from '@/components/Icon';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useAccount } from '@/store/store';
import { colors } from '@/theme/theme';

export function MoreScreen({ tiles }: { tiles: Tile[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const { isModerator } = useAccount().profile;
  return (
    <Screen title={t('tabs.More')}>
      <View className="flex-row flex-wrap justify-between gap-y-3">
        {tiles
          .filter((tile) => isModerator || !tile.moderatorsOnly)
          .map(({ screen, label, icon, color }) => (
            <Card
              key={screen}
              onPress={() => navigation.navigate(screen)}
              className="w-[48%] items-center gap-3"
            >
              <IconDisc look={{ icon, color, tint: colors.tile }} size={72} />
              <Text variant="heading" className="text-center">
                {t(label)}
              </Text>
            </Card>
          ))}
      </View>
    </Screen>
  );
}
