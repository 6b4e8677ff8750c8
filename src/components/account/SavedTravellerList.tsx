import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from './Avatar';
import { CardFallback } from './CardFallback';
import { useSavedTravellers } from '../../hooks/travellers/useSavedTravellers';
import { useFormatters } from '../../i18n/useFormatters';
import { MAX_SAVED_TRAVELLER_COUNT } from '../../utils/travellers/savedTravellers';
import { formatFullName } from '../../utils/travellers/travellers';
import { Button, ListCard, ListRow, Notice } from '../ui';

export function SavedTravellerList(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const query = useSavedTravellers();
  const travellers = query.data;

  if (!travellers) {
    return <CardFallback query={query} />;
  }
  return (
    <>
      {travellers.length > 0 && (
        <ListCard>
          {travellers.map((traveller, travellerIndex) => (
            <ListRow
              key={travellerIndex}
              leading={<Avatar name={formatFullName(traveller)} size="small" />}
              title={formatFullName(traveller)}
              subtitle={formatDate(traveller.birthDate, 'longWithYear')}
              onPress={() => navigation.navigate('SavedTraveller', { travellerIndex })}
            />
          ))}
        </ListCard>
      )}
      {travellers.length < MAX_SAVED_TRAVELLER_COUNT ? (
        <Button
          variant="secondary"
          icon="add"
          label={t('account.travellers.add')}
          onPress={() => navigation.navigate('SavedTraveller', {})}
        />
      ) : (
        <Notice tone="info" message={t('errors.traveller_limit_reached')} />
      )}
    </>
  );
}
