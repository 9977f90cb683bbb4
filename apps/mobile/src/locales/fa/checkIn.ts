import type { checkIn as english } from '../en/checkIn';

export const checkIn: typeof english = {};
