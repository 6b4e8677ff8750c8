import type { ReactNode } from 'react';

import { Screen } from '../../components/common';

export function ResultsScreen(): ReactNode {
  return <Screen title="Results">{null}</Screen>;
}
