import type { ReactNode } from 'react';

import { Screen } from '../../components/common';

export function ToursScreen(): ReactNode {
  return <Screen title="Tours">{null}</Screen>;
}
