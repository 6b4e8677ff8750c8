import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UnansweredRequestNotice } from './UnansweredRequestNotice';
import type { UnbookableReason } from '../../../api/generated';
import { useOfferAction } from '../../hooks/checkout/useOfferAction';
import type { BookingDraft } from '../../utils/checkout/bookingDraft';
import { EmptyState, Text } from '../ui';

type Props = { draft: BookingDraft; reason: UnbookableReason };

export function UnbookableOffer({ draft, reason }: Props): ReactNode {
  const { t } = useTranslation();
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
