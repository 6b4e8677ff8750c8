import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScrollContent } from '../../components/common';
import { DocumentContent, ShareDocumentButton } from '../../components/documents/DocumentContent';
import { EmptyState } from '../../components/ui';
import { useBooking } from '../../hooks/bookings/useBookings';
import type { ScreenProps } from '../../navigation/routes';

export function DocumentScreen({ navigation, route }: ScreenProps<'Document'>): ReactNode {
  const { t } = useTranslation();
  const booking = useBooking(route.params.bookingId);
  const bookingDocument = booking?.documents.find(({ id }) => id === route.params.documentId);

  if (!bookingDocument) {
    return (
      <Screen title={t('documents.title')}>
        <ScrollContent>
          <EmptyState
            icon="document-text"
            title={t('documents.withdrawnTitle')}
            message={t('documents.withdrawnMessage')}
            action={{ label: t('documents.backToBooking'), onPress: navigation.goBack }}
          />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen
      title={bookingDocument.name}
      subtitle={booking?.code}
      headerAction={<ShareDocumentButton bookingDocument={bookingDocument} />}
    >
      <DocumentContent bookingDocument={bookingDocument} />
    </Screen>
  );
}
