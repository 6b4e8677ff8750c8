import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardFallback } from '../../components/account/CardFallback';
import { TravellerEditor } from '../../components/account/TravellerEditor';
import { Screen, ScrollContent } from '../../components/common';
import { useSavedTravellers } from '../../hooks/travellers/useSavedTravellers';
import type { ScreenProps } from '../../navigation/routes';

export function SavedTravellerScreen({ route }: ScreenProps<'SavedTraveller'>): ReactNode {
  const { t } = useTranslation();
  const query = useSavedTravellers();
  const { travellerIndex } = route.params;
  const title = t(`account.travellers.${travellerIndex === undefined ? 'newTitle' : 'editTitle'}`);

  // Saving replaces the whole list, so the form needs it first.
  if (query.data) {
    return (
      <TravellerEditor title={title} travellers={query.data} travellerIndex={travellerIndex} />
    );
  }
  return (
    <Screen title={title}>
      <ScrollContent>
        <CardFallback query={query} />
      </ScrollContent>
    </Screen>
  );
}
