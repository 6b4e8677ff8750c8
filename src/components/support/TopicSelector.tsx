import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useBookings } from '../../hooks/bookings/useBookings';
import { useDisclosure } from '../../hooks/common/useDisclosure';
import { useFormatters } from '../../i18n/useFormatters';
import { setDraftBooking, useSupportDraftStore } from '../../store/supportDraft';
import { spacing } from '../../theme';
import { joinDetails } from '../../utils/lists';
import { Icon, OptionSheet, Text, Touchable } from '../ui';

/** Selects the booking that the draft is about. An account without bookings has no choice. */
export function TopicSelector(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { data: bookings = [] } = useBookings();
  const bookingId = useSupportDraftStore((draft) => draft.bookingId);
  const sheet = useDisclosure();
  const topic =
    bookings.find(({ id }) => id === bookingId)?.property.name ?? t('support.generalTopic');
  const bookingOptions = bookings.map(({ id, property, date, code }) => ({
    value: id,
    title: property.name,
    subtitle: joinDetails(formatDate(date, 'shortWithYear'), code),
  }));

  if (bookings.length === 0) {
    return null;
  }
  return (
    <>
      <Touchable
        role="button"
        aria-label={t('support.topicLabel', { topic })}
        onPress={sheet.onOpen}
        style={styles.selector}
      >
        <Icon
          name={bookingId ? 'briefcase-outline' : 'help-circle-outline'}
          size={18}
          color="primary"
        />
        <Text variant="caption" weight="bold" color="primary" numberOfLines={1}>
          {topic}
        </Text>
        <Icon name="chevron-down" size={16} color="primary" />
      </Touchable>
      <OptionSheet
        {...sheet}
        title={t('support.topicTitle')}
        options={[{ value: null, title: t('support.generalTopic') }, ...bookingOptions]}
        selectedValue={bookingId}
        onSelect={setDraftBooking}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the bar's padding, which keeps the bar low above the keyboard.
  selector: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: -spacing.md,
    marginBottom: -spacing.sm,
  },
});
