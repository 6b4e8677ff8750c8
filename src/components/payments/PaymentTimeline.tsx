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

export function PaymentTimeline({ entries }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  // The library keeps the render functions of its first render, so they must capture nothing.
  return (
    <Timeline
      data={entries}
      isUsingFlatlist={false}
      showTime={false}
      lineWidth={LINE_WIDTH}
      lineColor={colors.border}
      renderCircle={(entry: TimelineEntry) => <EntryMarker {...entry} />}
      renderDetail={(entry: TimelineEntry) => <EntryDetail {...entry} />}
      style={styles.timeline}
      rowContainerStyle={styles.row}
      eventContainerStyle={styles.line}
      eventDetailStyle={styles.detail}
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
    <Column>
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
    // The line starts below the marker, and the text moves back up beside it.
    line: { marginTop: titleHeight, marginLeft: lineInset, paddingLeft: lineInset + spacing.md },
    detail: { marginTop: -titleHeight, paddingTop: 0, paddingBottom: spacing.md },
  };
});
