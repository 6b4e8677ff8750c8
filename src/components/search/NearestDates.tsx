import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DatePriceTile } from './DatePriceTile';
import type { DatePrice } from '../../../api/generated';
import { createFlexibleWindow, type DateWindow } from '../../utils/search/dateWindows';
import { Row } from '../ui';

type Props = { items: DatePrice[]; onSelect: (dateWindow: DateWindow) => void };

export function NearestDates({ items, onSelect }: Props): ReactNode {
  if (items.length === 0) {
    return null;
  }
  return (
    <Row wrap style={styles.row}>
      {items.map((item) => (
        <DatePriceTile
          key={item.date}
          item={item}
          onPress={() => onSelect(createFlexibleWindow(item.date, 0))}
          style={styles.tile}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignSelf: 'stretch' }, tile: { flexGrow: 1 } });
