import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentRow } from './DocumentRow';
import type { BookingDetail } from '../../../api/generated';
import { isBookingActive } from '../../utils/bookings/bookings';
import { ListCard, ListRow, Section } from '../ui';

type Props = { booking: BookingDetail };

export function DocumentsSection({ booking }: Props): ReactNode {
  const { t } = useTranslation();
  const { documents, remainingCents } = booking;
  const isAwaitingDocuments =
    isBookingActive(booking) && !documents.some(({ kind }) => kind === 'travel');
  if (documents.length === 0 && !isAwaitingDocuments) {
    return null;
  }

  return (
    <Section title={t('documents.title')}>
      <ListCard>
        {documents.map((item) => (
          <DocumentRow key={item.id} bookingId={booking.id} bookingDocument={item} />
        ))}
        {isAwaitingDocuments && (
          <ListRow
            icon="time-outline"
            title={t('documents.awaitedTitle')}
            subtitle={t(remainingCents > 0 ? 'documents.afterBalance' : 'documents.inPreparation')}
          />
        )}
      </ListCard>
    </Section>
  );
}
