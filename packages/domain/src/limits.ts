export const MAX_WEIGHT = 5;
export const MAX_STARS = 5;
export const MAX_SCORE = 100;
/** Weight that a new criterion gets for the member who created it. */
export const DEFAULT_WEIGHT = 3;

export const MAX_SEARCH_TITLE_LENGTH = 60;
export const MAX_CITY_LENGTH = 100;
export const MAX_CRITERION_NAME_LENGTH = 40;
export const MAX_ADDRESS_LABEL_LENGTH = 200;
/** Applies to `pros`, `cons` and `notes`. */
export const MAX_VISIT_TEXT_LENGTH = 10_000;
/** Applies to `displayName`, `contactName` and `contactPhone`. */
export const MAX_NAME_LENGTH = 60;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_LISTING_URL_LENGTH = 2_000;

export const MAX_PRICE = 100_000_000;
export const MAX_AREA_M2 = 10_000;
export const MIN_FLOOR = -5;
export const MAX_FLOOR = 200;
export const MIN_ROOMS = 1;
export const MAX_ROOMS = 50;
export const MAX_BEDROOMS = 50;

export const MAX_OWNED_SEARCHES = 100;
export const MAX_MEMBERS_PER_SEARCH = 12;
export const MAX_CRITERIA_PER_SEARCH = 30;
export const MAX_VISITS_PER_SEARCH = 500;
export const MAX_PHOTOS_PER_VISIT = 20;
export const MIN_COMPARED_VISITS = 2;
export const MAX_COMPARED_VISITS = 4;

export const MAX_PHOTO_EDGE_PX = 2048;
export const MAX_PHOTO_BYTES = 8 * 1024 * 1024;
export const PHOTO_JPEG_QUALITY = 0.8;
