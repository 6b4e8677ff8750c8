import type { Translations } from '../it';

export const support: Translations['support'] = {};
