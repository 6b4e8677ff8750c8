import {
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode, type Ref } from 'react';

import { KeyboardAvoidingLayout } from './KeyboardAvoidingLayout';
import { linking } from './linking';
import type { RootStackParamList } from './routes';
import { PersonalAreaScreen } from '../screens/account/PersonalAreaScreen';
import { ProfileScreen } from '../screens/account/ProfileScreen';
import { SavedTravellerScreen } from '../screens/account/SavedTravellerScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { AssistantScreen } from '../screens/assistant/AssistantScreen';
import { BookingDetailScreen } from '../screens/bookings/BookingDetailScreen';
import { ConfirmationScreen } from '../screens/bookings/ConfirmationScreen';
import { DocumentScreen } from '../screens/bookings/DocumentScreen';
import { CheckoutExtrasScreen } from '../screens/checkout/CheckoutExtrasScreen';
import { CheckoutMethodScreen } from '../screens/checkout/CheckoutMethodScreen';
import { CheckoutPlanScreen } from '../screens/checkout/CheckoutPlanScreen';
import { CheckoutTravellersScreen } from '../screens/checkout/CheckoutTravellersScreen';
import { TermsScreen } from '../screens/checkout/TermsScreen';
import { DestinationScreen } from '../screens/discovery/DestinationScreen';
import { ExperienceScreen } from '../screens/discovery/ExperienceScreen';
import { ExperiencesScreen } from '../screens/discovery/ExperiencesScreen';
import { TourScreen } from '../screens/discovery/TourScreen';
import { ToursScreen } from '../screens/discovery/ToursScreen';
import { ComparisonScreen } from '../screens/favourites/ComparisonScreen';
import { FavouritesScreen } from '../screens/favourites/FavouritesScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { GalleryScreen } from '../screens/property/GalleryScreen';
import { PropertyScreen } from '../screens/property/PropertyScreen';
import { ReviewsScreen } from '../screens/property/ReviewsScreen';
import { ResultsScreen } from '../screens/search/ResultsScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { SupportScreen } from '../screens/support/SupportScreen';
import { useTheme } from '../theme';

const Stack = createNativeStackNavigator<RootStackParamList>();

type Props = {
  ref?: Ref<NavigationContainerRef<RootStackParamList>>;
  initialState?: InitialState;
  onReady?: () => void;
};

export function RootNavigator(props: Props): ReactNode {
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );

  return (
    <NavigationContainer {...props} linking={linking} theme={navigationTheme}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <KeyboardAvoidingLayout>{children}</KeyboardAvoidingLayout>}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="Results" component={ResultsScreen} />
        <Stack.Screen name="Assistant" component={AssistantScreen} />
        <Stack.Screen name="Property" component={PropertyScreen} />
        <Stack.Screen name="Gallery" component={GalleryScreen} />
        <Stack.Screen name="Reviews" component={ReviewsScreen} />
        <Stack.Screen name="Favourites" component={FavouritesScreen} />
        <Stack.Screen name="Comparison" component={ComparisonScreen} />
        <Stack.Screen
          name="Destination"
          component={DestinationScreen}
          // From iOS 26 a swipe anywhere goes back, which would compete with panning the map.
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="Experiences" component={ExperiencesScreen} />
        <Stack.Screen name="Experience" component={ExperienceScreen} />
        <Stack.Screen name="Tours" component={ToursScreen} />
        <Stack.Screen name="Tour" component={TourScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="CheckoutTravellers" component={CheckoutTravellersScreen} />
        <Stack.Screen name="CheckoutExtras" component={CheckoutExtrasScreen} />
        <Stack.Screen name="CheckoutPlan" component={CheckoutPlanScreen} />
        <Stack.Screen name="CheckoutMethod" component={CheckoutMethodScreen} />
        <Stack.Screen name="Terms" component={TermsScreen} />
        <Stack.Screen name="Confirmation" component={ConfirmationScreen} />
        <Stack.Screen name="BookingDetail" component={BookingDetailScreen} />
        <Stack.Screen name="Document" component={DocumentScreen} />
        <Stack.Screen name="PersonalArea" component={PersonalAreaScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="SavedTraveller" component={SavedTravellerScreen} />
        <Stack.Screen name="Support" component={SupportScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
