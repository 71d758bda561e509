import { requireNativeModule, type NativeModule } from "expo";

import {
  SyncError,
  type ChangePage,
  type RecordUpload,
  type SaveResult,
  type Sync,
  type SyncAccount,
  type SyncFailure,
  type TaggedRecord,
} from "../sync";

type NativeResponse<T> = Promise<{ value: T } | { failure: SyncFailure }>;

/** The functions of modules/cloud-kit-sync. */
declare class CloudKitSyncModule extends NativeModule<{ onAccountChange: () => void }> {
  getAccount(): NativeResponse<SyncAccount>;
  createZone(): NativeResponse<true>;
  deleteZone(): NativeResponse<true>;
  fetchRecords(keys: string[]): NativeResponse<TaggedRecord[]>;
  fetchChanges(changeToken: string | null): NativeResponse<ChangePage>;
  saveRecords(uploads: RecordUpload[]): NativeResponse<SaveResult[]>;
}

const cloudKit = requireNativeModule<CloudKitSyncModule>("CloudKitSync");

async function unwrapResponse<T>(request: NativeResponse<T>): Promise<T> {
  const response = await request;
  if ("failure" in response) throw new SyncError(response.failure);
  return response.value;
}

export const iosSync: Sync = {
  getAccount: () => unwrapResponse(cloudKit.getAccount()),

  subscribeToAccountChange(listener) {
    const subscription = cloudKit.addListener("onAccountChange", listener);
    return () => subscription.remove();
  },

  async createZone() {
    await unwrapResponse(cloudKit.createZone());
  },

  async deleteZone() {
    await unwrapResponse(cloudKit.deleteZone());
  },

  fetchRecords: (keys) => unwrapResponse(cloudKit.fetchRecords(keys)),
  fetchChanges: (changeToken) => unwrapResponse(cloudKit.fetchChanges(changeToken)),
  saveRecords: (uploads) => unwrapResponse(cloudKit.saveRecords(uploads)),
};
