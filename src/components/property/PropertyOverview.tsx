import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PropertyDetail } from '../../../api/generated';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { AMENITY_ICONS } from '../offer';
import { CheckList, Column, Icon, Row, Section, Text } from '../ui';

const FACILITIES = [
  { field: 'beach', icon: 'umbrella-outline' },
  { field: 'pools', icon: 'water-outline' },
  { field: 'restaurants', icon: 'restaurant-outline' },
] as const;
const PACKAGE_INCLUSIONS = ['flights', 'stay', 'transfers', 'taxes'] as const;

type Props = { property: PropertyDetail };

export const PropertyOverview = memo(function PropertyOverview({ property }: Props): ReactNode {
  return (
    <>
      <DescriptionSection property={property} />
      {property.amenities.length > 0 && <AmenitiesSection property={property} />}
      <InclusionsSection property={property} />
    </>
  );
});

function DescriptionSection({ property }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Section title={t('property.overview.title')}>
      <Text>{property.description}</Text>
      {FACILITIES.filter(({ field }) => property[field]).map(({ field, icon }) => (
        <Row accessible key={field} gap="md" align="flex-start" style={styles.facility}>
          <Column align="center" justify="center" style={styles.facilityIcon}>
            <Icon name={icon} size={22} color="primary" />
          </Column>
          <Column flex={1}>
            <Text variant="heading">{t(`property.overview.${field}`)}</Text>
            <Text color="textSecondary">{property[field]}</Text>
          </Column>
        </Row>
      ))}
    </Section>
  );
}

function AmenitiesSection({ property }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Section title={t('property.overview.amenities')}>
      <Row wrap gap="md">
        {property.amenities.map((amenity) => (
          <Row key={amenity} style={styles.amenity}>
            <Icon name={AMENITY_ICONS[amenity]} color="textSecondary" />
            <Text>{t(`catalogue.amenities.${amenity}`)}</Text>
          </Row>
        ))}
      </Row>
    </Section>
  );
}

function InclusionsSection({ property }: Props): ReactNode {
  const { t } = useTranslation();
  const packageInclusions = PACKAGE_INCLUSIONS.map((name) => t(`property.inclusions.${name}`));

  return (
    <Section title={t('property.inclusions.title')}>
      <CheckList items={[...packageInclusions, ...property.includedServices]} />
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  facility: { paddingTop: spacing.xs },
  facilityIcon: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.button,
    backgroundColor: colors.primarySurface,
  },
  amenity: { width: isLargeText ? '100%' : '47.5%' },
}));
