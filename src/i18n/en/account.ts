import type { Translations } from '../it';

export const account: Translations['account'] = {};
