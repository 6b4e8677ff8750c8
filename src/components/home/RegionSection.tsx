import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DestinationSummary } from '../../../api/generated';
import { createThemedStyles, radii, spacing } from '../../theme';
import { RemotePicture } from '../common';
import { PictureScrim, Row, Section, Text, Touchable } from '../ui';

type Props = { regions: DestinationSummary[] };
type TileProps = { region: DestinationSummary; isWide: boolean };

export const RegionSection = memo(function RegionSection({ regions }: Props): ReactNode {
  const { t } = useTranslation();
  // A wide first tile leaves an even count for the two columns.
  const hasWideTile = regions.length % 2 === 1;

  return (
    <Section title={t('home.regionsTitle')} subtitle={t('home.regionsSubtitle')}>
      <Row wrap gap="md" align="stretch">
        {regions.map((region, regionIndex) => (
          <RegionTile
            key={region.region}
            region={region}
            isWide={hasWideTile && regionIndex === 0}
          />
        ))}
      </Row>
    </Section>
  );
});

function RegionTile({ region, isWide }: TileProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <Touchable
      role="button"
      onPress={() => navigation.navigate('Destination', { region: region.region })}
      style={[styles.tile, isWide && styles.wideTile]}
    >
      <RemotePicture picture={region.picture} style={styles.picture}>
        <PictureScrim style={styles.scrim}>
          <Text weight="extrabold" color="onPicture">
            {region.name}
          </Text>
          <Text variant="small" color="onPicture">
            {t('results.propertyCount', { count: region.propertyCount })}
          </Text>
        </PictureScrim>
      </RemotePicture>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ isLargeText }) => ({
  tile: { flexGrow: 1, flexBasis: isLargeText ? '100%' : '40%', minHeight: 144 },
  wideTile: { flexBasis: '100%', minHeight: 176 },
  picture: { flexGrow: 1, borderRadius: radii.card },
  scrim: { paddingHorizontal: spacing.md, paddingTop: spacing.xxl, paddingBottom: spacing.md },
}));
