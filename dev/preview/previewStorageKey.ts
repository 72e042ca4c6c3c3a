/** The localStorage key that holds the preview's records, as a JSON array of [key, text] pairs. */
export const PREVIEW_STORAGE_KEY = 'hoverline';
