import type { Translations } from '../it';

export const checkout: Translations['checkout'] = {};
