import type { Translations } from '../it';

export const offer: Translations['offer'] = {
  starCount_one: '{{count}} star',
  starCount_other: '{{count}} stars',
  reviewCount_one: '{{formattedCount}} review',
  reviewCount_other: '{{formattedCount}} reviews',
  noReviews: 'No reviews yet',
  rating: 'Rated {{rating}} out of 10',
  ratingLevels: {
    excellent: 'Excellent',
    veryGood: 'Very good',
    good: 'Good',
    fair: 'Fair',
  },
  remainingRoomCount_one: 'Last room',
  remainingRoomCount_other: 'Last {{count}} rooms',
  perPerson: 'per person',
  perPersonShort: 'pp',
  total: 'Total',
};
