import type { ReactNode } from 'react';

import { Screen } from '../../components/common';

export function CheckoutExtrasScreen(): ReactNode {
  return <Screen title="CheckoutExtras">{null}</Screen>;
}
