export * from './LocationMap';
export * from './OfferMap';
