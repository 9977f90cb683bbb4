export const REVIEW_POINTS = 10;
export const PHOTO_POINTS = 5;
export const MAX_REVIEW_PHOTOS = 5;
