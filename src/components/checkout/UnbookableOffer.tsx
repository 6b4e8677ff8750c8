import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UnansweredRequestNotice } from './UnansweredRequestNotice';
import type { UnbookableReason } from '../../../api/generated';
import { useOfferAction } from '../../hooks/checkout/useOfferAction';
import { useDeparture } from '../../hooks/property/useDeparture';
import type { BookingDraft } from '../../utils/checkout/bookingDraft';
import { EmptyState, Text } from '../ui';

type Props = { draft: BookingDraft; reason: UnbookableReason };

export function UnbookableOffer({ draft, reason: quoteReason }: Props): ReactNode {
  const { t } = useTranslation();
  const { data: departure } = useDeparture(draft.departure.id, draft.party);
  // A quote gives `hotel_sold_out` for the selected room, even if the hotel has others.
  const hasOtherRooms = quoteReason === 'hotel_sold_out' && departure?.unbookableReason === null;
  const reason = hasOtherRooms ? 'option_unavailable' : quoteReason;
  const offerAction = useOfferAction(draft, reason);
  return (
    <>
      {/* The traveller's own unanswered request may have taken the last room. */}
      <UnansweredRequestNotice message={t('checkout.unanswered.checkBookings')} />
      <EmptyState
        icon="calendar"
        title={t(`catalogue.unbookableReasons.${reason}`)}
        message={t(`errors.${reason}`)}
        action={offerAction}
      >
        <Text variant="caption" color="textSecondary" align="center">
          {t('checkout.travellersKept')}
        </Text>
      </EmptyState>
    </>
  );
}
