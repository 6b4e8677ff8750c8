import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DurationBadge } from './DurationBadge';
import type { ListingItem } from '../../hooks/discovery/useListing';
import { radii } from '../../theme';
import { PictureLayout, RemotePicture, Screen, usePictureHeader } from '../common';
import { Button, Row, Text } from '../ui';

const PICTURE_HEIGHT = 280;

type Props = {
  item: ListingItem;
  price: ReactNode;
  /** The message that Support opens with. */
  requestText: string;
  children: ReactNode;
};

/** The page of an experience or a tour, which ends in a request for information. */
export function ListingDetail({ item, price, requestText, children }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { headerMode, onScroll } = usePictureHeader(PICTURE_HEIGHT - radii.sheet);

  const footer = (
    <>
      {price}
      <Button
        label={t('discovery.requestInformation')}
        onPress={() => navigation.navigate('Support', { initialText: requestText })}
      />
    </>
  );

  return (
    <Screen title={item.name} headerMode={headerMode} footer={footer}>
      <PictureLayout
        picture={
          <RemotePicture picture={item.picture} size="gallery" style={{ height: PICTURE_HEIGHT }} />
        }
        onScroll={onScroll}
      >
        <Row wrap justify="space-between">
          <Text variant="caption" color="textSecondary">
            {item.countryName}
          </Text>
          <DurationBadge item={item} />
        </Row>
        <Text role="heading" variant="headline">
          {item.name}
        </Text>
        <Text color="textSecondary">{item.description}</Text>
        {children}
      </PictureLayout>
    </Screen>
  );
}
