import type { Translations } from '../it';

export const property: Translations['property'] = {};
