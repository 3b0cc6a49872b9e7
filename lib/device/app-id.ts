/** The Android package and the iOS bundle identifier. */
export const APP_ID = 'org.tamilcultureastrology.app';
