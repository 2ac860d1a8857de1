import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc } from '@/components/Icon';
import { Row } from '@/components/Row';
import { TYPE_LOOKS } from '@/theme/looks';

export function RegisterRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      left={<IconDisc look={TYPE_LOOKS.treatment} />}
      title={t('register.title')}
      detail={t('register.purpose')}
      onPress={() => navigation.navigate('Register')}
    />
  );
}
