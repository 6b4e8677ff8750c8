import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DestinationSheet } from './DestinationSheet';
import { useDisclosure } from '../../hooks/common/useDisclosure';
import { useTranslatedDestination } from '../../hooks/search/useDestinationPage';
import { setDestination, useSearchStore } from '../../store/search';
import { ListRow } from '../ui';

export function DestinationField(): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const destination = useTranslatedDestination(useSearchStore((state) => state.destination));
  const recentDestinations = useSearchStore((state) => state.recentDestinations);
  const title =
    destination?.level === 'locality'
      ? `${destination.name}, ${destination.parentName}`
      : destination?.name;

  return (
    <>
      <ListRow
        icon="location-outline"
        label={t('search.destination.label')}
        title={title ?? t('search.destination.anywhere')}
        onPress={sheet.onOpen}
      />
      <DestinationSheet
        {...sheet}
        recentDestinations={recentDestinations}
        onApply={setDestination}
      />
    </>
  );
}
