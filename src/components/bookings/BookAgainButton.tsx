import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingDetail } from '../../../api/generated';
import { useOpenDraft } from '../../hooks/checkout/useOpenDraft';
import { useResumeCheckout } from '../../hooks/checkout/useResumeCheckout';
import { useDisclosure } from '../../hooks/common/useDisclosure';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useFormatters } from '../../i18n/useFormatters';
import { isDraftOfBooking, restoreDraft } from '../../store/bookingDraft';
import { Button, Column, ConfirmationSheet } from '../ui';

type Props = { booking: BookingDetail };

/** Opens the last checkout step with the choices of a cancelled `booking`. */
export function BookAgainButton({ booking }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const isOnline = useIsOnline();
  const resumeCheckout = useResumeCheckout();
  const draftDeparture = useOpenDraft()?.departure;
  const replacementSheet = useDisclosure();

  function bookAgain(): void {
    replacementSheet.onClose();
    restoreDraft(booking);
    resumeCheckout('CheckoutMethod');
  }

  function handlePress(): void {
    if (draftDeparture && !isDraftOfBooking(booking)) {
      replacementSheet.onOpen();
    } else {
      bookAgain();
    }
  }

  return (
    <Column>
      <Button label={t('bookings.bookAgain')} isDisabled={!isOnline} onPress={handlePress} />
      {draftDeparture && (
        <ConfirmationSheet
          {...replacementSheet}
          title={t('checkout.replaceDraft.title')}
          message={t('checkout.replaceDraft.message', {
            property: draftDeparture.property.name,
            dates: formatDateRange(draftDeparture.date, draftDeparture.returnDate),
          })}
          confirmLabel={t('checkout.replaceDraft.confirm')}
          cancelLabel={t('checkout.replaceDraft.cancel')}
          onConfirm={bookAgain}
        />
      )}
    </Column>
  );
}
