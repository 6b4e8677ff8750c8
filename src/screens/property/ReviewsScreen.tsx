import type { ReactNode } from 'react';

import { Screen } from '../../components/common';

export function ReviewsScreen(): ReactNode {
  return <Screen title="Reviews">{null}</Screen>;
}
