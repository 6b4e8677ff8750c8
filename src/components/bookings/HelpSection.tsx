import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingDetail } from '../../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { ListCard, ListRow, Section } from '../ui';

type Props = { booking: BookingDetail; onCancel: () => void };

export function HelpSection({ booking, onCancel }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDateWithArticle } = useFormatters();
  const navigation = useNavigation();
  const { id: bookingId, code, canCancel, termsVersion, property } = booking;
  const canRequestCancellation =
    !canCancel && booking.status !== 'cancelled' && booking.daysUntilDeparture >= 0;

  function openTerms(): void {
    navigation.navigate('Terms', { version: termsVersion, countryCode: property.countryCode });
  }

  function requestCancellation(): void {
    const initialText = t('bookings.cancel.requestText', { code });
    navigation.navigate('Support', { bookingId, initialText });
  }

  return (
    <Section title={t('bookings.help')}>
      <ListCard>
        <ListRow
          icon="chatbubble-ellipses-outline"
          title={t('bookings.support')}
          subtitle={t('bookings.supportSubtitle')}
          onPress={() => navigation.navigate('Support', { bookingId })}
        />
        <ListRow
          icon="shield-checkmark-outline"
          title={t('bookings.terms')}
          subtitle={t('bookings.termsAccepted', {
            date: formatDateWithArticle(booking.createdAt, 'longWithYear'),
          })}
          onPress={openTerms}
        />
        {canCancel && (
          <ListRow
            isDestructive
            icon="close-circle-outline"
            title={t('bookings.cancel.action')}
            subtitle={t('bookings.cancel.free')}
            onPress={onCancel}
          />
        )}
        {canRequestCancellation && (
          <ListRow
            icon="close-circle-outline"
            title={t('bookings.cancel.request')}
            subtitle={t('bookings.cancel.requestSubtitle')}
            onPress={requestCancellation}
          />
        )}
      </ListCard>
    </Section>
  );
}
