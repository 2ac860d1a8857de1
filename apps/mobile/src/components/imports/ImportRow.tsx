import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../Row';

export function ImportRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      icon="tray-arrow-down"
      title={t('imports.fromExport')}
      onPress={() => navigation.navigate('Import')}
    />
  );
}
