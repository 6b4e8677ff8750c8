import type { ReactNode } from 'react';

import { Screen } from '../../components/common';

export function CheckoutTravellersScreen(): ReactNode {
  return <Screen title="CheckoutTravellers">{null}</Screen>;
}
