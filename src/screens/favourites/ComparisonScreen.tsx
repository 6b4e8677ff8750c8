import type { ReactNode } from 'react';

import { Screen } from '../../components/common';

export function ComparisonScreen(): ReactNode {
  return <Screen title="Comparison">{null}</Screen>;
}
