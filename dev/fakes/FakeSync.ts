import type { Network } from "../../src/platform/network";
import {
  SyncError,
  type ChangePage,
  type RecordUpload,
  type SaveResult,
  type Sync,
  type SyncAccount,
  type SyncFailure,
  type TaggedRecord,
} from "../../src/platform/sync";
import { FakeICloud } from "./FakeICloud";

export const FAKE_ACCOUNT_ID = "account-1";

type RequestName = Exclude<keyof Sync, "getAccount" | "subscribeToAccountChange">;
type RequestHook = (requestName: RequestName) => void | Promise<void>;

/** One device's connection to a `FakeICloud`. It starts signed out. */
export class FakeSync implements Sync {
  accountId: string | null = null;
  /** Fails every request while set. */
  failure: SyncFailure | null = null;
  /** Throwing from it fails the request before it reaches the server. */
  beforeRequest: RequestHook = () => {};
  /** Throwing from it loses the response of a request that the server has executed. */
  afterRequest: RequestHook = () => {};
  /** Returning a failure rejects that one record of a batch. */
  getRecordFailure: (upload: RecordUpload) => SyncFailure | null = () => null;
  /** The key of every record that the server accepted from this device, in order. */
  savedKeys: string[] = [];
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly network: Pick<Network, "isConnected">,
    public cloud = new FakeICloud(),
  ) {}

  signIn(accountId = FAKE_ACCOUNT_ID): void {
    this.setAccountId(accountId);
  }

  signOut(): void {
    this.setAccountId(null);
  }

  setFailure(failure: SyncFailure | null): void {
    this.failure = failure;
  }

  async getAccount(): Promise<SyncAccount> {
    const { accountId } = this;
    return accountId === null ? { status: "signedOut" } : { status: "signedIn", accountId };
  }

  subscribeToAccountChange(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  createZone(): Promise<void> {
    return this.sendRequest("createZone", (accountId) => this.cloud.createZone(accountId));
  }

  deleteZone(): Promise<void> {
    return this.sendRequest("deleteZone", (accountId) => this.cloud.deleteZone(accountId));
  }

  fetchRecords(keys: string[]): Promise<TaggedRecord[]> {
    return this.sendRequest("fetchRecords", (accountId) =>
      this.cloud.fetchRecords(accountId, keys),
    );
  }

  fetchChanges(changeToken: string | null): Promise<ChangePage> {
    return this.sendRequest("fetchChanges", (accountId) =>
      this.cloud.fetchChanges(accountId, changeToken),
    );
  }

  saveRecords(uploads: RecordUpload[]): Promise<SaveResult[]> {
    return this.sendRequest("saveRecords", (accountId) => {
      const results: SaveResult[] = [];
      const deliveredUploads: RecordUpload[] = [];
      for (const upload of uploads) {
        const failure = this.getRecordFailure(upload);
        if (failure) results.push({ key: upload.key, status: "failed", failure });
        else deliveredUploads.push(upload);
      }
      for (const result of this.cloud.saveRecords(accountId, deliveredUploads)) {
        results.push(result);
        if (result.status === "saved") this.savedKeys.push(result.key);
      }
      return results;
    });
  }

  private setAccountId(accountId: string | null): void {
    this.accountId = accountId;
    this.listeners.forEach((listener) => listener());
  }

  private async sendRequest<T>(name: RequestName, execute: (accountId: string) => T): Promise<T> {
    await this.beforeRequest(name);
    if (!(await this.network.isConnected())) throw new SyncError({ code: "networkUnavailable" });
    if (this.accountId === null) throw new SyncError({ code: "notAuthenticated" });
    if (this.failure) throw new SyncError(this.failure);
    const response = execute(this.accountId);
    await this.afterRequest(name);
    return response;
  }
}
