import type { Translations } from '../it';

export const travellers: Translations['travellers'] = {};
