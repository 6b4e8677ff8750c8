import type { ReactNode } from 'react';

import { Screen } from '../../components/common';

export function ConfirmationScreen(): ReactNode {
  return <Screen title="Confirmation">{null}</Screen>;
}
