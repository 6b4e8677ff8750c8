import type { Translations } from '../it';

export const offer: Translations['offer'] = {};
