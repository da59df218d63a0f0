import type { DeepLinks } from '@/utils/services/DeepLinks';

export class FakeDeepLinks implements DeepLinks {
  private readonly listeners = new Set<(url: string) => void>();

  subscribe(onUrl: (url: string) => void): () => void {
    this.listeners.add(onUrl);
    return () => this.listeners.delete(onUrl);
  }

  openUrl(url: string): void {
    for (const listener of this.listeners) listener(url);
  }
}
