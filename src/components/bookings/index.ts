export * from './BookingCard';
