import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EntryThumbnail } from './EntryThumbnail';
import { useDisclosure } from '../../../hooks/common/useDisclosure';
import { useIsOnline } from '../../../hooks/common/useIsOnline';
import { useBookFavourite } from '../../../hooks/favourites/useBookFavourite';
import { useOfferNameFormatter } from '../../../hooks/favourites/useOfferNameFormatter';
import { useFormatters } from '../../../i18n/useFormatters';
import { getBookableOffer, type PricedEntry } from '../../../utils/favourites/favouriteEntries';
import { Button, ListCard, ListRow, Sheet } from '../../ui';

type Props = { entries: PricedEntry[] };

/** Replaces `BookButtons` in a stacked comparison, where they would fill the screen. */
export function BookingPicker({ entries }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatPrice, formatParty } = useFormatters();
  const isOnline = useIsOnline();
  const bookFavourite = useBookFavourite();
  const formatOfferName = useOfferNameFormatter(entries);
  const sheet = useDisclosure();

  function describeEntry({ favourite, offer }: PricedEntry): string {
    const bookableOffer = getBookableOffer(offer);
    if (!bookableOffer) {
      return t('favourites.otherOptions');
    }
    const party = t('favourites.forParty', { party: formatParty(favourite) });
    return `${formatPrice(bookableOffer.totalCents)}\n${party}`;
  }

  function selectEntry(entry: PricedEntry): void {
    sheet.onClose();
    bookFavourite(entry);
  }

  return (
    <View>
      <Button
        label={t('favourites.comparison.choose')}
        isDisabled={!isOnline}
        onPress={sheet.onOpen}
      />
      <Sheet {...sheet} title={t('favourites.comparison.chooseTitle')}>
        <ListCard>
          {entries.map((entry) => (
            <ListRow
              key={entry.offer.departureId}
              leading={<EntryThumbnail offer={entry.offer} />}
              title={formatOfferName(entry.offer)}
              subtitle={describeEntry(entry)}
              onPress={() => selectEntry(entry)}
            />
          ))}
        </ListCard>
      </Sheet>
    </View>
  );
}
