export * from './FlightsCard';
