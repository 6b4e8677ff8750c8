import type { Translations } from '../it';

export const account: Translations['account'] = {
  title: 'Personal area',
  greeting: 'Hello, {{name}}',
  greetingWithoutName: 'Hello!',
  favourites: 'Favourites',
  guestHeading: 'Your trips, always with you',
  guestAction: 'Sign in or register',
  bookings: {
    next: 'Your next trip',
    upcoming: 'Coming up',
    past: 'Past and cancelled',
    emptyTitle: 'No trips planned',
    emptyMessage: 'Once you book, your payments, due dates and travel documents are here.',
    search: 'Find a holiday',
  },
  profile: {
    title: 'Profile',
    name: 'Name',
    addName: 'Add your name',
    nameTitle: 'What is your name?',
    nameHint: 'We use it to greet you. The names on your tickets do not change.',
    accountSection: 'Account',
    expiredMessage: 'Sign in to edit your profile and saved travellers.',
  },
  travellers: {
    title: 'Saved travellers',
    subtitle: 'They are filled in for you on your next booking.',
    add: 'Add a traveller',
    newTitle: 'New traveller',
    editTitle: 'Edit traveller',
    formHint: 'Enter the details as on the passport or ID card. They apply to future bookings.',
    saved: 'Traveller saved',
    remove: 'Remove traveller',
    removeTitle: 'Remove {{name}}?',
    removeMessage: 'We will stop suggesting them when you book. Existing bookings do not change.',
    removeConfirm: 'Remove',
    removed: 'Traveller removed',
  },
  discard: {
    title: 'Leave without saving?',
    message: 'What you typed will be lost.',
    confirm: 'Leave without saving',
    cancel: 'Keep editing',
  },
  settings: {
    title: 'Settings',
    language: 'Language',
    languageHint: 'It also applies to the emails we send you.',
    appearance: 'Appearance',
    options: {
      system: 'Same as the phone',
      it: 'Italiano',
      en: 'English',
      light: 'Light',
      dark: 'Dark',
    },
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Your bookings, favourites and documents will be removed from this phone. They come back when you sign in again.',
    unsentWarning_one: 'A message to support has not been sent: if you sign out, it will be lost.',
    unsentWarning_other:
      '{{count}} messages to support have not been sent: if you sign out, they will be lost.',
    confirm: 'Sign out',
    done: 'You are signed out',
  },
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      'We permanently erase your profile, travellers, favourites, messages and documents. Only payment records remain, without your personal data.',
    confirm: 'Delete permanently',
    done: 'Your account has been deleted',
  },
};
