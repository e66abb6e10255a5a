/** The long side, in pixels, to which a photo is reduced before recognition. */
export const MAX_PHOTO_SIZE = 2048;
