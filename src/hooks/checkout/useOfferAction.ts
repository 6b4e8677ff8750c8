import { useTranslation } from 'react-i18next';

import { useCheckoutStack } from './useCheckoutStack';
import type { UnbookableReason } from '../../../api/generated';
import type { RootStackParamList } from '../../navigation/routes';
import type { BookingDraft } from '../../utils/checkout/bookingDraft';
import { requiresOtherDates } from '../../utils/offers/unbookableReasons';

/** The next step for an unbookable draft: its Property page, on other dates if those can help. */
export function useOfferAction(
  { departure, party, roomCode, board, extraIds }: BookingDraft,
  reason: UnbookableReason | undefined,
): { label: string; onPress: () => void } | undefined {
  const { t } = useTranslation();
  const rebuildStack = useCheckoutStack();
  const shouldOpenDates = requiresOtherDates(reason);
  const params: RootStackParamList['Property'] = {
    departureId: departure.id,
    party,
    roomCode,
    board,
    extraIds,
    shouldOpenDates,
  };

  // A new Property page replaces the steps and, unless checkout was resumed, the page below them.
  const openProperty = (): void =>
    rebuildStack((otherRoutes) => {
      const hasProperty = otherRoutes.at(-1)?.name === 'Property';
      return [
        ...(hasProperty ? otherRoutes.slice(0, -1) : otherRoutes),
        { name: 'Property', params },
      ];
    });

  const label = t(shouldOpenDates ? 'checkout.seeOtherDates' : 'checkout.reviewOffer');
  return reason && { label, onPress: openProperty };
}
