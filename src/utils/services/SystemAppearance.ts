import type { Settings } from '@/utils/settings/settings';

export type SystemAppearance = {
  /** Themes the views that the system draws: the keyboard, pickers and the share sheet. */
  setTheme(theme: Settings['theme']): void;
  /** Sets the color behind the app, which shows during transitions. */
  setBackgroundColor(color: string): Promise<void>;
};
