export const MAX_PHOTO_WIDTH = 2048;
export const PHOTO_JPEG_QUALITY = 0.8;
