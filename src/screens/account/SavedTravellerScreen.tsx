import type { ReactNode } from 'react';

import { Screen } from '../../components/common';

export function SavedTravellerScreen(): ReactNode {
  return <Screen title="SavedTraveller">{null}</Screen>;
}
