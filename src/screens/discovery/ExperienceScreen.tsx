import type { ReactNode } from 'react';

import { Screen } from '../../components/common';

export function ExperienceScreen(): ReactNode {
  return <Screen title="Experience">{null}</Screen>;
}
