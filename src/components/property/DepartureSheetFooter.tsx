import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Offer } from '../../../api/generated';
import { usePricedDeparture } from '../../hooks/property/usePricedDeparture';
import { useStayLabel } from '../../hooks/property/useStayLabel';
import { useFormatters } from '../../i18n/useFormatters';
import { useTheme } from '../../theme';
import { joinDetails } from '../../utils/lists';
import type { PreferredSelection } from '../../utils/offers/selection';
import type { Party } from '../../utils/party';
import { Button, Column, Text } from '../ui';

type Props = {
  offer: Offer;
  party: Party;
  preferredSelection: PreferredSelection;
  onConfirm: () => void;
};

/** Prices `offer` with the room, board and extras that the page will keep. */
export function DepartureSheetFooter({
  offer,
  party,
  preferredSelection,
  onConfirm,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { isLargeText } = useTheme();
  const stayLabel = useStayLabel(offer);
  const { pricedSelection } = usePricedDeparture(offer.departureId, party, preferredSelection);
  const total = pricedSelection && formatPrice(pricedSelection.totalCents);
  const supplementCents = (pricedSelection?.totalCents ?? 0) - offer.totalCents;

  return (
    <>
      <Column>
        <Text variant="caption" weight="bold" align="center">
          {joinDetails(stayLabel, offer.airportShortName)}
        </Text>
        {supplementCents > 0 && !isLargeText && (
          <Text variant="caption" color="textSecondary" align="center">
            {t('property.dates.selectionSupplement', { amount: formatPrice(supplementCents) })}
          </Text>
        )}
      </Column>
      <Button label={joinDetails(t('common.confirm'), total)} onPress={onConfirm} />
    </>
  );
}
