import type { ReactNode } from 'react';

import { Screen } from '../../components/common';

export function CheckoutMethodScreen(): ReactNode {
  return <Screen title="CheckoutMethod">{null}</Screen>;
}
