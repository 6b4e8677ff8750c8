import type { Translations } from '../it';

export const common: Translations['common'] = {
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  confirm: 'Confirm',
  continue: 'Continue',
  save: 'Save',
  retry: 'Try again',
  loading: 'Loading',
  increase: 'Increase: {{label}}',
  decrease: 'Decrease: {{label}}',
  errorTitle: 'Something went wrong',
  offlineTitle: 'You are offline',
  offlineMessage: 'This page will load by itself as soon as you are back online.',
  offlineBanner: 'You are offline. Search and payments are paused.',
  adultCount_one: '{{count}} adult',
  adultCount_other: '{{count}} adults',
  childCount_one: '{{count}} child',
  childCount_other: '{{count}} children',
  nightCount_one: '{{count}} night',
  nightCount_other: '{{count}} nights',
};
