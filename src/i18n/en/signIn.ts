import type { Translations } from '../it';

export const signIn: Translations['signIn'] = {};
