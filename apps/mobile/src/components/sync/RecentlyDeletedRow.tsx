import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/Row';
import { useLogbookPart } from '@/hooks/useLogbook';

/** Ends the lists in which a grower would look for what is missing. */
export function RecentlyDeletedRow(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useLogbookPart((logbook) => logbook.view().deleted.length === 0)) return null;
  return (
    <Row
      icon="delete-restore"
      title={t('deleted.title')}
      onPress={() => navigation.navigate('RecentlyDeleted')}
    />
  );
}
