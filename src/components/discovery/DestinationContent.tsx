import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DESTINATION_PICTURE_HEIGHT } from './DestinationIntro';
import { DestinationList } from './DestinationList';
import { DestinationMap } from './DestinationMap';
import type { DestinationPage } from '../../../api/generated';
import { useDestinationOffers } from '../../hooks/discovery/useDestinationOffers';
import { Screen, usePictureHeader } from '../common';
import { Button, Column, IconButton } from '../ui';

type Props = { page: DestinationPage };

/** The map covers the list instead of replacing it, so that the list keeps its scroll offset. */
export function DestinationContent({ page }: Props): ReactNode {
  const { t } = useTranslation();
  const offers = useDestinationOffers(page);
  const { headerMode, onScroll } = usePictureHeader(DESTINATION_PICTURE_HEIGHT);
  const [isMapVisible, setIsMapVisible] = useState(false);
  const showMap = (): void => setIsMapVisible(true);
  const showList = (): void => setIsMapVisible(false);

  const listScreenProps = {
    headerMode,
    footer: offers.query.data?.totalCount !== 0 && (
      <Button icon="map-outline" label={t('discovery.destination.showMap')} onPress={showMap} />
    ),
  };
  const mapScreenProps = {
    subtitle: offers.query.hasNextPage
      ? t('discovery.map.partialNote', { pinCount: offers.query.data?.offers.length })
      : t('discovery.map.priceNote'),
    headerAction: (
      <IconButton
        icon="list-outline"
        label={t('discovery.destination.showList')}
        onPress={showList}
      />
    ),
  };

  return (
    <Screen title={page.name} {...(isMapVisible ? mapScreenProps : listScreenProps)}>
      {/* A flattened view would move the list to another native parent when it is hidden. */}
      <Column
        flex={1}
        collapsable={false}
        aria-hidden={isMapVisible}
        style={isMapVisible && styles.hidden}
      >
        <DestinationList offers={offers} onScroll={onScroll} />
      </Column>
      {isMapVisible && <DestinationMap offers={offers} onBack={showList} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0 } });
