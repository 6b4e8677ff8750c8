import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  PictureLayout,
  QueryFallback,
  Screen,
  usePictureHeader,
  useRefreshControl,
} from '../../components/common';
import { FavouriteButton } from '../../components/favourites/FavouriteButton';
import { DepartureNotices } from '../../components/property/DepartureNotices';
import { DepartureOptions } from '../../components/property/DepartureOptions';
import { ExtrasSection } from '../../components/property/ExtrasSection';
import { LocationSection } from '../../components/property/LocationSection';
import { PropertyFallback } from '../../components/property/PropertyFallback';
import { PropertyFooter } from '../../components/property/PropertyFooter';
import { PropertyHeading } from '../../components/property/PropertyHeading';
import { PropertyOverview } from '../../components/property/PropertyOverview';
import { PHOTO_HEIGHT, PropertyPhotos } from '../../components/property/PropertyPhotos';
import { PropertySheets } from '../../components/property/PropertySheets';
import { ReviewsSection } from '../../components/property/ReviewsSection';
import { TripCard } from '../../components/property/TripCard';
import { CardsSkeleton } from '../../components/ui';
import {
  usePropertyScreen,
  type PropertyScreenState,
} from '../../hooks/property/usePropertyScreen';
import type { ScreenProps } from '../../navigation/routes';
import { radii } from '../../theme';
import type { Trip } from '../../utils/offers/departureOffers';

type PageProps = { state: PropertyScreenState; trip: Trip };

export function PropertyScreen({ route }: ScreenProps<'Property'>): ReactNode {
  const state = usePropertyScreen(route.params);
  return state.trip ? (
    <PropertyPage key={state.trip.property.id} state={state} trip={state.trip} />
  ) : (
    <PropertyFallback departureQuery={state.departureQuery} />
  );
}

function PropertyPage({ state, trip }: PageProps): ReactNode {
  const { headerMode, onScroll } = usePictureHeader(PHOTO_HEIGHT - radii.sheet);
  const refreshControl = useRefreshControl(state.refetchQueries, useSafeAreaInsets().top);
  const { offer, party, propertyQuery, setActiveSheet } = state;
  const details = propertyQuery.data;

  return (
    <Screen
      title={trip.property.name}
      headerMode={headerMode}
      headerAction={offer && <FavouriteButton offer={offer} party={party} />}
      footer={<PropertyFooter state={state} />}
    >
      <PictureLayout
        picture={
          <PropertyPhotos property={trip.property} tags={trip.tags} photos={details?.photos} />
        }
        refreshControl={refreshControl}
        onScroll={onScroll}
      >
        <PropertyHeading property={trip.property} />
        <DepartureNotices state={state} />
        <TripCard
          trip={trip}
          party={party}
          onOpenDates={() => setActiveSheet('dates')}
          onOpenParty={() => setActiveSheet('party')}
        />
        <DepartureOptions state={state} />
        {details && <PropertyOverview property={details} />}
        {!details && state.departure && (
          <QueryFallback
            isCompact
            query={propertyQuery}
            skeleton={<CardsSkeleton cardHeights={[240]} />}
          />
        )}
        <ExtrasSection state={state} />
        <LocationSection property={trip.property} />
        {details && <ReviewsSection property={details} />}
      </PictureLayout>
      <PropertySheets state={state} trip={trip} />
    </Screen>
  );
}
