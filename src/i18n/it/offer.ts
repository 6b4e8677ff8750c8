export const offer = {
  starCount_one: '{{count}} stella',
  starCount_other: '{{count}} stelle',
  reviewCount_one: '{{formattedCount}} recensione',
  reviewCount_other: '{{formattedCount}} recensioni',
  noReviews: 'Ancora nessuna recensione',
  rating: 'Voto {{rating}} su 10',
  ratingLevels: {
    excellent: 'Eccellente',
    veryGood: 'Ottimo',
    good: 'Buono',
    fair: 'Discreto',
  },
  remainingRoomCount_one: 'Ultima camera',
  remainingRoomCount_other: 'Ultime {{count}} camere',
  perPerson: 'a persona',
  perPersonShort: 'a pers.',
  total: 'Totale',
};
