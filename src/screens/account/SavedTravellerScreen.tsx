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

  // The form takes its initial values from the list, and checks it for duplicates.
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
