import type { ReactNode } from 'react';

import { ListingScreen } from './ListingScreen';
import type { ScreenProps } from '../../navigation/routes';

export function ExperiencesScreen({ route }: ScreenProps<'Experiences'>): ReactNode {
  return <ListingScreen kind="experiences" {...route.params} />;
}
