import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { Board, Offer, Region } from '../../api/generated';
import type { Party } from '../utils/party';
import type { Search } from '../utils/search/searches';
import type { TravellerFieldPath } from '../utils/travellers/travellers';

export type RootStackParamList = {
  Home: undefined;
  Search: undefined;
  Results: { search: Search };
  Assistant: undefined;
  Property: {
    departureId: number;
    party?: Party;
    roomCode?: string;
    board?: Board;
    extraIds?: string[];
    /** The card that was tapped, shown until the departure has loaded. */
    offer?: Offer;
    shouldOpenDates?: boolean;
  };
  Gallery: { propertyId: string; initialIndex: number };
  Reviews: { propertyId: string };
  Favourites: undefined;
  Comparison: { departureIds: number[] };
  /** Without `destinationId`, the page of the whole `region`. */
  Destination: { region: Region; destinationId?: string };
  Experiences: { region: Region; countryCodes: string[] };
  Experience: { experienceId: string };
  Tours: { region: Region; countryCodes: string[] };
  Tour: { tourId: string };
  /** After sign-in, `nextRoute` replaces this screen. Without it, the previous screen returns. */
  SignIn: { nextRoute?: 'CheckoutTravellers' } | undefined;
  /** `invalidFields` are the request fields that the server refused. */
  CheckoutTravellers: { invalidFields: TravellerFieldPath[] } | undefined;
  CheckoutExtras: undefined;
  CheckoutPlan: undefined;
  CheckoutMethod: undefined;
  Terms: { version: number; countryCode: string };
  Confirmation: { bookingId: string };
  BookingDetail: { bookingId: string };
  Document: { bookingId: string; documentId: string };
  PersonalArea: undefined;
  Profile: undefined;
  /** Without `travellerIndex`, a new traveller. */
  SavedTraveller: { travellerIndex?: number };
  Support: { bookingId?: string; initialText?: string } | undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

/** For `useNavigation<StackNavigation>()`, where `push`, `replace` or `popTo` is needed. */
export type StackNavigation = NativeStackNavigationProp<RootStackParamList>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
