import type { ReactNode } from 'react';

import { Screen } from '../../components/common';

export function ExperiencesScreen(): ReactNode {
  return <Screen title="Experiences">{null}</Screen>;
}
