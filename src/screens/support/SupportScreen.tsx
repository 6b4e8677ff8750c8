import type { ReactNode } from 'react';

import { Screen } from '../../components/common';

export function SupportScreen(): ReactNode {
  return <Screen title="Support">{null}</Screen>;
}
