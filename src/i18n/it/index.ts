import { account } from './account';
import { assistant } from './assistant';
import { bookings } from './bookings';
import { catalogue } from './catalogue';
import { checkout } from './checkout';
import { common } from './common';
import { discovery } from './discovery';
import { documents } from './documents';
import { errors } from './errors';
import { favourites } from './favourites';
import { home } from './home';
import { offer } from './offer';
import { payments } from './payments';
import { property } from './property';
import { results } from './results';
import { search } from './search';
import { signIn } from './signIn';
import { support } from './support';
import { travellers } from './travellers';

export const it = {
  account,
  assistant,
  bookings,
  catalogue,
  checkout,
  common,
  discovery,
  documents,
  errors,
  favourites,
  home,
  offer,
  payments,
  property,
  results,
  search,
  signIn,
  support,
  travellers,
};

export type Translations = typeof it;
