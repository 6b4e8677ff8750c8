export * from './amenityIcons';
export * from './OfferBadges';
export * from './OfferCard';
export * from './OfferDetails';
export * from './OfferLink';
export * from './OfferPrice';
export * from './RatingSummary';
export * from './StarRating';
