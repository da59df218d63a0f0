import type { SystemAppearance } from '@/utils/services/SystemAppearance';
import type { Settings } from '@/utils/settings/settings';

export class FakeSystemAppearance implements SystemAppearance {
  theme?: Settings['theme'];
  backgroundColor?: string;

  setTheme(theme: Settings['theme']): void {
    this.theme = theme;
  }

  async setBackgroundColor(color: string): Promise<void> {
    this.backgroundColor = color;
  }
}
