import type { Network } from "../../src/platform/network";

export class FakeNetwork implements Network {
  isOnline = true;
  private readonly listeners = new Set<(isConnected: boolean) => void>();

  async isConnected(): Promise<boolean> {
    return this.isOnline;
  }

  subscribe(listener: (isConnected: boolean) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setConnected(isConnected: boolean): void {
    this.isOnline = isConnected;
    this.listeners.forEach((listener) => listener(isConnected));
  }
}
