import type { ReactNode } from 'react';

import { Screen } from '../../components/common';

export function DestinationScreen(): ReactNode {
  return <Screen title="Destination">{null}</Screen>;
}
