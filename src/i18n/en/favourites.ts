import type { Translations } from '../it';

export const favourites: Translations['favourites'] = {};
