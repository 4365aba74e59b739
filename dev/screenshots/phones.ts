export interface Phone {
  viewport: { width: number; height: number };
  /** The status bar and the home indicator. */
  insets: { top: number; bottom: number };
}

export const REGULAR_PHONE: Phone = {
  viewport: { width: 390, height: 844 },
  insets: { top: 24, bottom: 24 },
};
export const SMALL_PHONE: Phone = {
  viewport: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0 },
};
