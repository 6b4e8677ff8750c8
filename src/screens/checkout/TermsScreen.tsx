import type { ReactNode } from 'react';

import { Screen } from '../../components/common';

export function TermsScreen(): ReactNode {
  return <Screen title="Terms">{null}</Screen>;
}
