/** The two halves of the logo, in a 24 × 24 view box. */
export const LOGO_THINNER_PATH = 'M12 2C9.2 5.6 5.8 9.9 5.1 13.4H18.9C18.2 9.9 14.8 5.6 12 2Z';
export const LOGO_PAINT_PATH = 'M5 14.6H19V15A7 7 0 0 1 5 15Z';
