import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PropertySummary } from '../../../api/generated';
import { LocationMap } from '../map/LocationMap';
import { ListCard, ListRow, Section } from '../ui';

type Props = { property: PropertySummary };

export const LocationSection = memo(function LocationSection({ property }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { region, localityId, localityName } = property;

  return (
    <Section title={t('property.location.title')}>
      <LocationMap property={property} />
      <ListCard>
        <ListRow
          icon="compass-outline"
          title={t('property.location.discover', { destination: localityName })}
          subtitle={t('property.location.discoverHint')}
          onPress={() => navigation.navigate('Destination', { region, destinationId: localityId })}
        />
      </ListCard>
    </Section>
  );
});
