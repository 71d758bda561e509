import type { Clipboard } from "../../src/platform/clipboard";

export class FakeClipboard implements Clipboard {
  text = "";

  async hasText(): Promise<boolean> {
    return this.text !== "";
  }

  async getText(): Promise<string> {
    return this.text;
  }
}
