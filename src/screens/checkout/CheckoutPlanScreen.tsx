import type { ReactNode } from 'react';

import { Screen } from '../../components/common';

export function CheckoutPlanScreen(): ReactNode {
  return <Screen title="CheckoutPlan">{null}</Screen>;
}
