export const FREE_ITEM_LIMIT = 500;
export const FREE_ITEM_WARNING_COUNT = 450;

export const MAX_MEDIA_MEGABYTES = 25;
export const MAX_MEDIA_BYTES = MAX_MEDIA_MEGABYTES * 1024 * 1024;
export const MAX_IMAGE_PIXELS = 100_000_000;
export const MAX_PAGE_BYTES = 10 * 1024 * 1024;

export const MAX_TITLE_LENGTH = 500;
export const MAX_NOTE_LENGTH = 100_000;
export const MAX_QUERY_LENGTH = 500;
export const MAX_TAG_NAME_LENGTH = 40;
export const MAX_TAGS_PER_REQUEST = 100;
export const MAX_AI_TAGS_PER_ITEM = 5;
export const MAX_INDEXED_TEXT_LENGTH = 200_000;

export const TRASH_RETENTION_DAYS = 30;
export const DELETED_ACCOUNT_RETENTION_DAYS = 7;

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_LIFETIME_MINUTES = 15;
