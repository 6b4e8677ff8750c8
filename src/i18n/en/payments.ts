import type { Translations } from '../it';

export const payments: Translations['payments'] = {};
