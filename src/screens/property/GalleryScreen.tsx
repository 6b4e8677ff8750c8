import type { ReactNode } from 'react';

import { Screen } from '../../components/common';

export function GalleryScreen(): ReactNode {
  return <Screen title="Gallery">{null}</Screen>;
}
