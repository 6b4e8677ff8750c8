import type { Translations } from '../it';

export const results: Translations['results'] = {};
