import type { Translations } from '../it';

export const property: Translations['property'] = {
  book: 'Book',
  fallbackTitle: 'Your holiday',
  departureFrom: 'Departing from {{airport}}',
  travellers: 'Travellers',
  notFoundTitle: 'Departure not found',
  gallery: {
    title: 'Photos',
    photo: 'Photo {{number}} of {{total}}',
    openPhoto: 'Enlarge photo {{number}} of {{total}}',
  },
  dates: {
    title: 'Dates and airports',
    sameAirport: '{{airport}} only',
    sameNights: '{{nights}} only',
    priceNote: 'Starting prices per person',
    selectDay: 'Choose a day to see its airports and trip lengths.',
    dayDepartures: 'Departures on {{date}}',
    dayNote: 'Totals for {{party}}, with the cheapest room and board.',
    dayEmpty: 'No departures on this day. Choose another one.',
    noDepartures: 'This property has no other departures at the moment.',
    noFilteredDepartures: 'No departures match these filters. Remove them to see every date.',
    selectionSupplement: 'Includes {{amount}} for the options you chose',
  },
  rooms: {
    title: 'Room',
    occupancy_one: 'For {{count}} person',
    occupancy_other: 'Up to {{count}} people',
    included: 'Included',
    tooSmall: 'Too small for your party',
    soldOut: 'Sold out',
  },
  boards: {
    title: 'Board',
    subtitle: 'Supplements cover the whole party and stay.',
    included: 'Included',
    descriptions: {
      RO: 'No meals',
      BB: 'Breakfast every morning',
      HB: 'Breakfast and dinner',
      FB: 'Breakfast, lunch and dinner',
      AI: 'Meals, snacks and drinks',
    },
  },
  extras: { title: 'Extras', subtitle: 'Optional: you can also add them while you book.' },
  substitutions: {
    roomTooSmall: 'The room you chose is too small for your party, so we selected {{room}}.',
    roomUnavailable:
      'The room you chose is not available on this departure, so we selected {{room}}.',
    board: 'The board you chose is not offered on this departure, so we selected {{board}}.',
    extras: 'We took the extras that are no longer available off the total.',
  },
  unbookable: {
    nextStep: 'This departure cannot be booked. Choose another date or another airport.',
    otherDates: 'See other dates',
    changeParty: 'Change travellers',
    largestRoom_one:
      'Rooms sleep {{count}} person. Split your party and make one booking for each room.',
    largestRoom_other:
      'The largest room sleeps {{count}}. You can split your party into two bookings on the same departure.',
    remainingSeats_one: 'The flight has one seat left, not enough for everyone. Try another date.',
    remainingSeats_other:
      'The flight has {{count}} seats left, not enough for everyone. Try another date.',
  },
  overview: {
    title: 'About the property',
    beach: 'Beach',
    pools: 'Pools',
    restaurants: 'Restaurants',
    amenities: 'Amenities',
  },
  inclusions: {
    title: 'The price includes',
    flights: 'Return flights',
    stay: 'Your stay, with the board you choose',
    transfers: 'Transfers between airport and hotel',
    taxes: 'Taxes and compulsory supplements',
  },
  location: {
    title: 'Location',
    discover: 'Discover {{destination}}',
    discoverHint: 'More properties, experiences and tours',
  },
  reviews: {
    title: 'Reviews',
    readAll: 'Read all comments',
    commentCount_one: '{{count}} comment',
    commentCount_other: '{{count}} comments, newest first',
    emptyTitle: 'No comments yet',
    emptyMessage: 'No traveller has written about a stay here yet.',
    backToProperty: 'Back to the property',
  },
  price: {
    total: 'Total',
    totalFor: 'Total for {{party}}',
    perPerson: '{{price}} per person, without extras',
    increased:
      'The price has gone up: the total without extras goes from {{oldTotal}} to {{newTotal}}.',
    decreased:
      'The price has dropped: the total without extras goes from {{oldTotal}} to {{newTotal}}.',
    totalWithTaxes: 'Total, taxes included',
    newTotal: 'New total: {{total}}',
    breakdown: 'Price details',
    breakdownHint: 'Shows the items that make up the total',
    inclusionNote:
      'Rates include flights, hotel and transfers. There are no booking fees or payment charges.',
    rates: {
      adult: 'Adult rate (age 12 and over)',
      child: 'Child rate (ages 2–11)',
      infant: 'Infant rate (under 2)',
    },
    per: { person: '{{price}} per person', booking: 'Per booking' },
  },
  flights: {
    localTimes: 'Times are local to each airport.',
    directions: { out: 'Outbound', back: 'Return' },
    direct: 'Direct',
    stopCount_one: '{{count}} stop',
    stopCount_other: '{{count}} stops',
    dateTime: 'on {{date}} at {{time}}',
    legDescription:
      '{{direction}}: leaves {{fromAirport}} {{departure}}, arrives at {{toAirport}} {{arrival}}. {{stops}}, {{duration}}, with {{carrier}}.',
  },
};
