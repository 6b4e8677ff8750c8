import type { ReactNode } from 'react';

import { Screen } from '../../components/common';

export function DocumentScreen(): ReactNode {
  return <Screen title="Document">{null}</Screen>;
}
