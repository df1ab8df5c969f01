/**
 * The locale with Western digits and the Gregorian calendar. The app's words are English and its years are
 * Gregorian, and whatever a field shows has to be readable when it is typed back.
 */
export const western = (locale: string): string => `${locale.split('-u-')[0]}-u-ca-gregory-nu-latn`;
