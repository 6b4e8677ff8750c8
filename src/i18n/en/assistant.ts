import type { Translations } from '../it';

export const assistant: Translations['assistant'] = {};
