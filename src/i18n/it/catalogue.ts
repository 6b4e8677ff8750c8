import type { Amenity, Board, Tag, UnbookableReason } from '../../../api/generated';

export const catalogue = {
  boards: {
    RO: 'Solo pernottamento',
    BB: 'Prima colazione',
    HB: 'Mezza pensione',
    FB: 'Pensione completa',
    AI: 'All inclusive',
  } satisfies Record<Board, string>,
  amenities: {
    pool: 'Piscina',
    private_beach: 'Spiaggia privata',
    wifi: 'Wi-Fi',
    spa: 'Spa',
    kids_club: 'Miniclub',
    entertainment: 'Animazione',
    gym: 'Palestra',
    diving: 'Centro diving',
    water_sports: 'Sport acquatici',
    water_park: 'Parco acquatico',
    air_conditioning: 'Aria condizionata',
    accessible: 'Senza barriere',
  } satisfies Record<Amenity, string>,
  tags: {
    deal: 'Offerta',
    lastminute: 'Last minute',
    festive: 'Feste e ponti',
  } satisfies Record<Tag, string>,
  unbookableReasons: {
    flight_sold_out: 'Volo al completo',
    hotel_sold_out: 'Hotel al completo',
    party_too_large: 'Gruppo troppo numeroso',
    sales_closed: 'Vendite chiuse',
    withdrawn: 'Non più in vendita',
    option_unavailable: 'Soluzione non più disponibile',
  } satisfies Record<UnbookableReason, string>,
  italianResort: 'Gestione italiana',
};
