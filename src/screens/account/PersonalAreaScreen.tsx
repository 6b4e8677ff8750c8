import type { ReactNode } from 'react';

import { Screen } from '../../components/common';

export function PersonalAreaScreen(): ReactNode {
  return <Screen title="PersonalArea">{null}</Screen>;
}
