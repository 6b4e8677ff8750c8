import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles, radii, spacing, useTheme, type ColorName } from '../../theme';
import type { IsoDate } from '../../utils/dates';
import type { CalendarDay } from '../../utils/search/calendarDays';
import { Text, Touchable } from '../ui';

type Props = { day: CalendarDay; onSelect: (date: IsoDate) => void };

export function CalendarDayCell({ day, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const { formatDate, formatPrice, formatWholePrice } = useFormatters();
  const { date, priceCents, isSelected, isUnavailable, isLowestPrice } = day;
  const hasPrice = priceCents !== null;
  const getColor = (color: ColorName): ColorName => (isSelected ? 'onPrimary' : color);
  const labelParts = [
    formatDate(date, 'longWithWeekday'),
    hasPrice
      ? formatPrice(priceCents)
      : t(day.isSelectable ? 'search.calendar.noDepartures' : 'search.calendar.unavailable'),
    isLowestPrice && t('search.calendar.lowestPrice'),
  ];

  return (
    <Touchable
      role="radio"
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-checked={isSelected}
      disabled={!day.isSelectable}
      onPress={() => onSelect(date)}
      style={[
        styles.cell,
        !day.isSelectable && (isUnavailable ? styles.unavailable : styles.disabled),
        day.isHighlighted && styles.highlighted,
        isSelected && styles.selected,
      ]}
    >
      <Text
        weight={hasPrice ? 'bold' : 'medium'}
        color={getColor(hasPrice ? 'text' : 'textSecondary')}
        style={isUnavailable && styles.struckThrough}
      >
        {formatDate(date, isLargeText ? 'weekdayWithDay' : 'day')}
      </Text>
      <Text
        variant="small"
        weight={isLowestPrice ? 'extrabold' : 'semibold'}
        color={getColor(isLowestPrice ? 'success' : 'textSecondary')}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.price}
      >
        {hasPrice && formatWholePrice(priceCents)}
        {isUnavailable && t('search.calendar.unavailableShort')}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  cell: {
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: radii.button,
    ...(isLargeText && {
      flexDirection: 'row',
      justifyContent: 'space-between',
      paddingHorizontal: spacing.md,
    }),
  },
  disabled: { opacity: 0.45 },
  unavailable: { backgroundColor: colors.surfaceMuted },
  highlighted: { backgroundColor: colors.primarySurface },
  selected: { backgroundColor: colors.primary },
  struckThrough: { textDecorationLine: 'line-through' },
  price: isLargeText ? {} : { minHeight: 16, fontSize: 11, letterSpacing: -0.3 },
}));
