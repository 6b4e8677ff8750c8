import type { ReactNode } from 'react';

import { Screen } from '../../components/common';

export function TourScreen(): ReactNode {
  return <Screen title="Tour">{null}</Screen>;
}
