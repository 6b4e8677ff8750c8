export * from './ExtraOptions';
export * from './PriceLines';
export * from './TotalBar';
