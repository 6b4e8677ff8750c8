import type { ReactNode } from 'react';

import { ListingScreen } from './ListingScreen';
import type { ScreenProps } from '../../navigation/routes';

export function ToursScreen({ route }: ScreenProps<'Tours'>): ReactNode {
  return <ListingScreen kind="tours" {...route.params} />;
}
