import type { ReactNode } from 'react';

import { Screen } from '../../components/common';

export function BookingDetailScreen(): ReactNode {
  return <Screen title="BookingDetail">{null}</Screen>;
}
