import type { Translations } from '../it';

export const search: Translations['search'] = {};
