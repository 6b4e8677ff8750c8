import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OfferSection } from './OfferSection';
import { RegionSection } from './RegionSection';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme';
import type { PricedHomePage } from '../../utils/home/homePage';
import { Column, Icon, Notice, Row, Text } from '../ui';

type Props = {
  page: PricedHomePage;
  /** True when `page` could not be refreshed. */
  isOutdated: boolean;
};

export function HomeSections({ page, isOutdated }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatParty } = useFormatters();
  const navigation = useNavigation();
  const party = formatParty(page.party);

  return (
    <>
      {page.sections.length === 0 ? (
        <Notice
          tone="info"
          title={t('home.noOffersTitle', { party })}
          message={t('home.noOffersMessage')}
          action={{ label: t('home.search'), onPress: () => navigation.navigate('Search') }}
        />
      ) : (
        <Column align="center" style={styles.priceNote}>
          <Row>
            <Icon name="people-outline" size={16} color="textSecondary" />
            <Text variant="caption" color="textSecondary">
              {t('home.pricedParty', { party })}
            </Text>
          </Row>
          {isOutdated && (
            <Text variant="caption" color="warning" align="center">
              {t('home.updatedAt', { time: formatDate(page.fetchedAt, 'longWithTime') })}
            </Text>
          )}
        </Column>
      )}
      {page.sections.map((section) => (
        <OfferSection key={section.kind} section={section} party={page.party} today={page.today} />
      ))}
      <RegionSection regions={page.regions} />
    </>
  );
}

const styles = StyleSheet.create({
  priceNote: { marginBottom: -spacing.sm },
});
