import { z } from "zod";

import type { KeyValueStorage } from "../platform/keyValueStorage";
import { StoredValue } from "./StoredValue";

/**
 * A stored index of the documents that may need work. A member is added before its document is
 * written and removed afterwards, so a crash can leave a member too many but never one too few.
 */
export class StoredSet extends StoredValue<string[]> {
  /** `listAllMembers` rebuilds an absent or invalid index. */
  constructor(storage: KeyValueStorage, key: string, listAllMembers: () => Promise<string[]>) {
    super(storage, key, z.array(z.string()), listAllMembers);
  }

  async add(member: string): Promise<void> {
    const members = await this.get();
    if (!members.includes(member)) await this.set([...members, member]);
  }

  async remove(member: string): Promise<void> {
    const members = await this.get();
    if (members.includes(member)) await this.set(members.filter((other) => other !== member));
  }
}
