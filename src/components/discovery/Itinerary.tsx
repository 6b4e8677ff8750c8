import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TourDay } from '../../../api/generated';
import { createThemedStyles, spacing } from '../../theme';
import { Column, Icon, Row, Text } from '../ui';

type Props = { days: TourDay[] };

export function Itinerary({ days }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Column>
      {days.map(({ dayNumber, title, description }) => (
        <Row accessible key={dayNumber} gap="md" align="stretch">
          <Column align="center">
            <Icon name={dayNumber === days.length ? 'flag' : 'radio-button-on'} color="primary" />
            {dayNumber < days.length && <View style={styles.line} />}
          </Column>
          <Column flex={1} style={styles.day}>
            <Text variant="caption" weight="bold" color="primary">
              {t('discovery.tours.day', { dayNumber })}
            </Text>
            <Text variant="heading">{title}</Text>
            <Text color="textSecondary">{description}</Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  day: { paddingBottom: spacing.lg },
}));
