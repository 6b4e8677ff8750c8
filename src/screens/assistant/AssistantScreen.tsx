import type { ReactNode } from 'react';

import { Screen } from '../../components/common';

export function AssistantScreen(): ReactNode {
  return <Screen title="Assistant">{null}</Screen>;
}
