export const travellers = {};
