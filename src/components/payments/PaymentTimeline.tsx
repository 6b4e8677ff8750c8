import type { ReactNode } from 'react';
import { View } from 'react-native';
import Timeline from 'react-native-timeline-flatlist';

import type { ScheduleEntryState } from '../../../api/generated';
import type { TimelineEntry } from '../../hooks/payments/useTimelineEntries';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles, spacing, typography, useTheme, type ColorName } from '../../theme';
import { Column, Icon, SplitRow, Text, type IconName } from '../ui';

const MARKER_SIZE = 22;
const LINE_WIDTH = 2;

const STATE_MARKERS: Record<ScheduleEntryState, { name: IconName; color: ColorName }> = {
  paid: { name: 'checkmark-circle', color: 'success' },
  due: { name: 'ellipse-outline', color: 'primary' },
  overdue: { name: 'alert-circle', color: 'accent' },
  cancelled: { name: 'close-circle-outline', color: 'textSecondary' },
};

type Props = { entries: TimelineEntry[] };

/**
 * The library wraps `renderDetail` in a disabled touchable, which screen readers call dimmed. So
 * the entries go in its time column, and its event column draws only the line.
 */
export function PaymentTimeline({ entries }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  // The library keeps the render functions of its first render, so they must capture nothing.
  return (
    <Timeline
      data={entries}
      isUsingFlatlist={false}
      columnFormat="single-column-right"
      lineWidth={LINE_WIDTH}
      lineColor={colors.controlBorder}
      renderCircle={(entry: TimelineEntry) => <EntryMarker {...entry} />}
      renderTime={(entry: TimelineEntry) => <EntryDetail {...entry} />}
      renderDetail={() => null}
      style={styles.timeline}
      rowContainerStyle={styles.row}
      eventContainerStyle={styles.line}
      detailContainerStyle={styles.touchable}
    />
  );
}

function EntryMarker({ state }: TimelineEntry): ReactNode {
  return (
    <View style={useStyles().marker}>
      <Icon {...STATE_MARKERS[state]} size={MARKER_SIZE} />
    </View>
  );
}

function EntryDetail({ title, description, amountCents, state }: TimelineEntry): ReactNode {
  const { formatPrice } = useFormatters();
  const amount = <Text weight="bold">{formatPrice(amountCents)}</Text>;
  return (
    <Column accessible flex={1} style={useStyles().detail}>
      <SplitRow align="flex-start" trailing={amount}>
        <Text weight="bold">{title}</Text>
      </SplitRow>
      <Text variant="caption" color={state === 'overdue' ? 'accent' : 'textSecondary'}>
        {description}
      </Text>
    </Column>
  );
}

const useStyles = createThemedStyles(({ fontScale }) => {
  const titleHeight = typography.body.lineHeight * fontScale;
  const lineInset = (MARKER_SIZE - LINE_WIDTH) / 2;
  return {
    // The library's `flex: 1` would collapse the rows in a parent without a height.
    timeline: { flex: undefined, marginBottom: -spacing.md },
    row: { flex: undefined },
    marker: { position: 'absolute', left: 0, height: titleHeight, justifyContent: 'center' },
    line: {
      flex: 0,
      marginTop: titleHeight,
      marginLeft: lineInset,
      marginRight: lineInset + spacing.md,
      paddingRight: 0,
    },
    touchable: { display: 'none' },
    detail: { paddingBottom: spacing.md },
  };
});
