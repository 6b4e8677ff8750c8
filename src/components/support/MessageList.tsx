import { memo, useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { DaySeparator } from './DaySeparator';
import { MessageBubble } from './MessageBubble';
import { useBookings } from '../../hooks/bookings/useBookings';
import { spacing, useReducedMotion } from '../../theme';
import type { ChatRow } from '../../utils/support/messages';

type Props = { rows: ChatRow[]; header: ReactElement | null };
type RowProps = ChatRow & { bookingLabel?: string };

/** An inverted list starts at the newest message and keeps it above the keyboard. */
export function MessageList({ rows, header }: Props): ReactNode {
  const { data: bookings } = useBookings();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlatList<ChatRow>>(null);
  const reversedRows = useMemo(() => [...rows].reverse(), [rows]);
  const lastUserMessageId = reversedRows.find(({ message }) => message.from === 'user')?.message.id;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: !isMotionReduced });
  }, [lastUserMessageId, isMotionReduced]);

  return (
    <FlatList
      ref={listRef}
      inverted
      data={reversedRows}
      keyExtractor={({ message }) => message.id}
      renderItem={({ item }) => (
        <MessageRow
          {...item}
          bookingLabel={bookings?.find(({ id }) => id === item.message.bookingId)?.property.name}
        />
      )}
      ListFooterComponent={header}
      ListFooterComponentStyle={styles.row}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const MessageRow = memo(function MessageRow({
  separatorDate,
  ...bubbleProps
}: RowProps): ReactNode {
  return (
    <View style={styles.row}>
      {separatorDate ? <DaySeparator date={separatorDate} /> : null}
      <MessageBubble {...bubbleProps} />
    </View>
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter },
  row: { paddingBottom: spacing.md },
});
