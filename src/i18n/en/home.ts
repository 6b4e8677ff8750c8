import type { Translations } from '../it';

export const home: Translations['home'] = {};
