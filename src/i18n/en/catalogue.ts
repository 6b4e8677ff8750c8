import type { Translations } from '../it';

export const catalogue: Translations['catalogue'] = {
  boards: {
    RO: 'Room only',
    BB: 'Bed and breakfast',
    HB: 'Half board',
    FB: 'Full board',
    AI: 'All inclusive',
  },
  amenities: {
    pool: 'Pool',
    private_beach: 'Private beach',
    wifi: 'Wi-Fi',
    spa: 'Spa',
    kids_club: 'Kids’ club',
    entertainment: 'Entertainment',
    gym: 'Gym',
    diving: 'Diving centre',
    water_sports: 'Water sports',
    water_park: 'Water park',
    air_conditioning: 'Air conditioning',
    accessible: 'Step-free access',
  },
  tags: {
    deal: 'Deal',
    lastminute: 'Last minute',
    festive: 'Holidays and long weekends',
  },
  unbookableReasons: {
    flight_sold_out: 'Flight sold out',
    hotel_sold_out: 'Hotel sold out',
    party_too_large: 'Party too large',
    sales_closed: 'Sales closed',
    withdrawn: 'No longer on sale',
    option_unavailable: 'Option no longer available',
  },
  italianResort: 'Italian-run',
};
