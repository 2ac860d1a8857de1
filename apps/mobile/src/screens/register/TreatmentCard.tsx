import { gapWords } from '@farm/domain/register/cells';
import { dosePerHectare, type Use } from '@farm/domain/register/uses';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { dotted, useWording } from '@/i18n/figureWords';
import { cropName } from '@/i18n/names';
import { colors } from '@/theme/theme';

export function TreatmentCard({ use }: { use: Use }): ReactElement {
  const { t, formats } = useWording();
  const navigation = useNavigation();
  const { entry, plot, crop, eppoCode, amount, hectares } = use;
  const dose = dosePerHectare(use);
  const gaps = gapWords(use, t);
  return (
    <Card className="!p-3">
      <Touch className="gap-1" onPress={() => navigation.navigate('EntryForm', { entryId: entry.id })}>
        <View className="flex-row gap-3">
          <Text variant="heading" className="flex-1">
            {entry.product ?? t('types.treatment')}
          </Text>
          {amount && dose !== null && (
            <Text variant="heading">
              {t('register.perHectare', {
                amount: `${formats.number(dose, 6)} ${t(`units.${amount.unit}`)}`,
              })}
            </Text>
          )}
        </View>
        <Text variant="label">{dotted(formats.date(entry.at), crop && cropName(crop, t), plot.name)}</Text>
        <Text variant="caption">
          {dotted(
            amount && formats.quantity(amount.value, amount.unit),
            t('register.hectares', { area: formats.number(hectares, 6) }),
            entry.authorisationNumber && t('register.number', { number: entry.authorisationNumber }),
            eppoCode,
            entry.growthStage,
          )}
        </Text>
        {gaps ? (
          <View className="mt-1 flex-row items-center gap-2 rounded-lg bg-caution-tint px-2 py-1.5">
            <Icon name="alert-outline" size={18} color={colors.caution} />
            <Text variant="label" color="caution" className="flex-1">
              {t('register.lacks', { gaps })}
            </Text>
            <Icon name="chevron-right" size={18} color={colors.caution} />
          </View>
        ) : null}
      </Touch>
      {crop && !eppoCode && (
        <Button
          kind="link"
          label={t('register.typeCode')}
          onPress={() => navigation.navigate('CropForm', { plotId: crop.plotId, cropId: crop.id })}
        />
      )}
    </Card>
  );
}
