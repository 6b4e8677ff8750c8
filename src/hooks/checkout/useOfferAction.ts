import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { UnbookableReason } from '../../../api/generated';
import type { RootStackParamList } from '../../navigation/routes';
import { getStepNumber, type BookingDraft } from '../../utils/bookingDraft';

/** The next step for an unbookable draft: its Property page, on other dates if those can help. */
export function useOfferAction(
  { departure, party, roomCode, board, step }: BookingDraft,
  reason: UnbookableReason | undefined,
): { label: string; onPress: () => void } | undefined {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shouldOpenDates = reason !== 'option_unavailable' && reason !== 'party_too_large';
  const params: RootStackParamList['Property'] = {
    departureId: departure.id,
    party,
    roomCode,
    board,
    shouldOpenDates,
  };

  // A new Property page replaces the steps and, unless checkout was resumed, the page below them.
  const openProperty = (): void =>
    navigation.dispatch((state) => {
      const earlierRoutes = state.routes.slice(0, -getStepNumber(step));
      const hasProperty = earlierRoutes.at(-1)?.name === 'Property';
      const keptRoutes = hasProperty ? earlierRoutes.slice(0, -1) : earlierRoutes;
      return CommonActions.reset({
        routes: [
          ...keptRoutes.map(({ key, name, params }) => ({ key, name, params })),
          { name: 'Property', params },
        ],
      });
    });

  const label = t(shouldOpenDates ? 'checkout.seeOtherDates' : 'checkout.reviewOffer');
  return reason && { label, onPress: openProperty };
}
