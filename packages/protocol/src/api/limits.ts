/** What one request may hold, and how sign-in codes behave. */
export const API_LIMITS = {
  pushRows: 200,
  /** Sizes count after decompression. */
  pushBytes: 8 * 1024 * 1024,
  thumbnailBytes: 512 * 1024,
  otherBodyBytes: 4 * 1024,
  emailLength: 254,
  codeDigits: 6,
  codeMinutes: 10,
  codeTries: 5,
} as const;
