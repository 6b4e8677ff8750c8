import type { ReactNode } from 'react';

import { Screen } from '../../components/common';

export function PropertyScreen(): ReactNode {
  return <Screen title="Property">{null}</Screen>;
}
