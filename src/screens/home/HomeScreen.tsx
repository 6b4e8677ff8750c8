import type { ReactNode } from 'react';

import { Screen } from '../../components/common';

export function HomeScreen(): ReactNode {
  return <Screen title="Home">{null}</Screen>;
}
