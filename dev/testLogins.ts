/** The staff account that the dev server creates. */
export const STAFF_EMAIL = 'staff@salpa.example';
