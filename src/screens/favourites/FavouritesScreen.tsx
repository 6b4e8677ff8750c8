import type { ReactNode } from 'react';

import { Screen } from '../../components/common';

export function FavouritesScreen(): ReactNode {
  return <Screen title="Favourites">{null}</Screen>;
}
