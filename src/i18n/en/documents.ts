import type { Translations } from '../it';

export const documents: Translations['documents'] = {};
