import { plotsInUse } from '@farm/domain/logbook/blocks';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon, IconDisc } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useLogbookView } from '@/hooks/useLogbook';
import { colors } from '@/theme/theme';

const STEPS = [
  { name: 'plot', icon: 'vector-square' },
  { name: 'crop', icon: 'sprout' },
  { name: 'entry', icon: 'notebook-outline' },
] as const;

/** The way from an empty logbook to its first entry. The next step is the one that can be tapped. */
export function FirstSteps(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { plots, crops } = useLogbookView();
  const [plot] = plotsInUse(plots);
  const next = [Boolean(plot), crops.length > 0, false].indexOf(false);
  const goOn = (): void => {
    if (!plot) navigation.navigate('PlotEditor');
    else if (crops.length === 0) navigation.navigate('CropForm', { plotId: plot.id });
    else navigation.navigate('EntryForm');
  };
  return (
    <View className="gap-2">
      {STEPS.map(({ name, icon }, step) =>
        step === next ? (
          <Card key={name} onPress={goOn} className="flex-row items-center gap-3 !border-accent !p-3">
            <IconDisc look={{ icon, color: colors.page, tint: colors['accent-text'] }} size={36} />
            <View className="flex-1">
              <Text variant="heading">{t(`journal.steps.${name}.title`)}</Text>
              <Text variant="caption">{t(`journal.steps.${name}.detail`)}</Text>
            </View>
            <Icon name="chevron-right" color={colors['accent-text']} />
          </Card>
        ) : (
          <View key={name} className="flex-row items-center gap-3 px-[13px] py-1">
            <IconDisc
              size={36}
              look={
                step < next
                  ? { icon: 'check', color: colors['accent-text'], tint: colors['accent-tint'] }
                  : { icon, color: colors.muted, tint: colors.field }
              }
            />
            <Text color="muted" className="flex-1">
              {t(`journal.steps.${name}.title`)}
            </Text>
          </View>
        ),
      )}
    </View>
  );
}
