import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DestinationSummary } from '../../../api/generated';
import { createThemedStyles } from '../../theme';
import { DestinationTile } from '../discovery/DestinationTile';
import { Row, Section } from '../ui';

type Props = { regions: DestinationSummary[] };

export const RegionSection = memo(function RegionSection({ regions }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  // A wide first tile leaves an even count for the two columns.
  const hasWideTile = regions.length % 2 === 1;

  return (
    <Section title={t('home.regionsTitle')} subtitle={t('home.regionsSubtitle')}>
      <Row wrap gap="md" align="stretch">
        {regions.map((destination, regionIndex) => (
          <DestinationTile
            key={destination.region}
            destination={destination}
            style={[styles.tile, hasWideTile && regionIndex === 0 && styles.wideTile]}
          />
        ))}
      </Row>
    </Section>
  );
});

const useStyles = createThemedStyles(({ isLargeText }) => ({
  tile: { flexGrow: 1, flexBasis: isLargeText ? '100%' : '40%', minHeight: 144 },
  wideTile: { flexBasis: '100%', minHeight: 176 },
}));
