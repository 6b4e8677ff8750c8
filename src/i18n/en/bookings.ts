import type { Translations } from '../it';

export const bookings: Translations['bookings'] = {};
