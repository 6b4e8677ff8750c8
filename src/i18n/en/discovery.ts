import type { Translations } from '../it';

export const discovery: Translations['discovery'] = {};
