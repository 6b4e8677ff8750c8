import type { ReactNode } from 'react';

import { Screen } from '../../components/common';

export function SearchScreen(): ReactNode {
  return <Screen title="Search">{null}</Screen>;
}
