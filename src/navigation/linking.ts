import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';

import type { RootStackParamList } from './routes';

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['salpa://'],
  config: {
    initialRouteName: 'Home',
    screens: {
      Home: '',
      Search: 'search',
      Assistant: 'assistant',
      Property: { path: 'departures/:departureId', parse: { departureId: Number } },
      Favourites: 'favourites',
      Destination: 'destinations/:region/:destinationId?',
      Experience: 'experiences/:experienceId',
      Tour: 'tours/:tourId',
      PersonalArea: 'account',
      BookingDetail: 'bookings/:bookingId',
      Confirmation: 'bookings/:bookingId/confirmation',
      Support: 'support',
    },
  },
  // A running app ignores the card page's return link, which matches no screen. If Android has
  // killed the app behind that page, the link starts it on the bookings.
  getInitialURL: async () =>
    (await Linking.getInitialURL())?.replace(/payment-return.*/, 'account'),
  // Query parameters would arrive as untyped strings, so a link carries path parameters only.
  getStateFromPath: (path, config) => getStateFromPath(path.replace(/\?.*/, ''), config),
};
