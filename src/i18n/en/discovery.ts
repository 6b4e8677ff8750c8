import type { Translations } from '../it';

export const discovery: Translations['discovery'] = {
  requestInformation: 'Ask for information',
  notFoundTitle: 'Page not found',
  destination: {
    title: 'Destination',
    propertiesTitle: 'Where to stay',
    priceNote: 'The best price of the year, for {{party}}',
    showMap: 'Show on the map',
    showList: 'Show the list',
    noOffersMessage: 'We have no availability here for {{party}} at the moment.',
  },
  map: {
    pin: '{{name}} on the map, {{price}} per person',
    priceNote: 'Prices per person',
    partialNote: 'The first {{pinCount}} properties, prices per person',
    unavailableTitle: 'Map not available',
    unavailableMessage: 'Here are the properties’ addresses.',
  },
  listing: {
    allCountries: 'All countries',
    emptyMessage: 'Tell us what you would like to do and we will reply with a proposal.',
  },
  experiences: {
    title: 'Experiences',
    hint: 'Local excursions and activities',
    emptyTitle: 'No experiences here yet',
    priceFrom: 'Per adult, from',
    priceOnDate: 'Per adult, {{date}}',
    unavailable: 'Not available at the moment',
    calendarTitle: 'Choose a day',
    calendarHint: 'Prices per adult for the next 12 months',
    request: 'I would like information about the experience “{{name}}” ({{countryName}}).',
    requestWithDate:
      'I would like information about the experience “{{name}}” ({{countryName}}) on {{date}}.',
  },
  tours: {
    title: 'Tours',
    hint: 'Guided journeys of several days',
    emptyTitle: 'No tours here yet',
    priceFrom: 'Per person, from',
    dayCount_one: '{{count}} day',
    dayCount_other: '{{count}} days',
    day: 'Day {{dayNumber}}',
    itineraryTitle: 'Day by day',
    inclusionsTitle: 'What is included',
    request: 'I would like information about the tour “{{name}}” ({{countryName}}).',
  },
};
