import type { ReactNode } from 'react';

import { Screen } from '../../components/common';

export function ProfileScreen(): ReactNode {
  return <Screen title="Profile">{null}</Screen>;
}
