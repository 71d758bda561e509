import { replaceEqualDeep } from "@tanstack/react-query";
import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";

import { IRS_RATE_TABLE } from "../../../contract/irsRates";
import { getToday, listMonthsBack, type MonthKey } from "../../domain/dates";
import { hasPendingRequests, type Month } from "../../domain/day";
import type { EditContext, MonthEdit } from "../../domain/edits/context";
import { deriveProfile, type Profile } from "../../domain/profile";
import {
  EMPTY_MONTH_RECORDS,
  type Geometry,
  type MonthChanges,
  type MonthRecords,
} from "../../domain/records/month";
import {
  EMPTY_PROFILE_RECORDS,
  type ProfileChanges,
  type ProfileRecords,
} from "../../domain/records/profile";
import {
  applyChanges,
  hasChanges,
  type Changes,
  type Collections,
} from "../../domain/records/version";
import type { Adapters } from "../../platform/adapters";
import {
  findMonthOfKey,
  getGeometryDocument,
  getMonthDocument,
  PROFILE_DOCUMENT,
  type DocumentDescriptor,
  type StoredDocument,
} from "../../storage/documents";
import { LedgerRepository } from "../../storage/LedgerRepository";
import {
  collectDays,
  deriveMonthState,
  type LedgerState,
  type LoadedDays,
  type MonthState,
} from "./ledgerState";

/** Loaded at launch, and the history that suggestions draw on. */
export const RECENT_MONTH_COUNT = 3;

interface UpdateOptions {
  /** The app made the change by itself. It then loses a merge against any edit that a user made. */
  isAutomatic?: boolean;
}

/** The log in memory and the only way to change it. `store` changes after a write has succeeded. */
export class Ledger {
  readonly store = createStore<LedgerState>(() => ({
    status: "loading",
    profile: deriveProfile(EMPTY_PROFILE_RECORDS),
    months: {},
    storedMonths: null,
    irsRates: IRS_RATE_TABLE,
  }));
  readonly repository: LedgerRepository;
  private readonly writeLock = new Mutex();

  constructor(private readonly adapters: Pick<Adapters, "storage" | "clock" | "createId">) {
    this.repository = new LedgerRepository(adapters.storage, adapters.createId);
  }

  /** Reads the profile and the recent months. Calling it again retries what was unreadable. */
  async load(): Promise<LedgerState> {
    await this.loadMonths(listMonthsBack(getToday(this.adapters.clock), RECENT_MONTH_COUNT));
    const result = await this.repository.read(PROFILE_DOCUMENT);
    if (this.store.getState().status !== "ready") {
      if (result.status === "ready") this.publishProfile(result.records);
      else this.store.setState({ status: result.status });
    }
    return this.store.getState();
  }

  /** Never rejects: a month that cannot be read is listed in `missingMonths`. */
  async loadMonths(months: MonthKey[]): Promise<LoadedDays> {
    const reads = await Promise.all(
      months.map(async (month) => ({
        month,
        result: await this.repository.read(getMonthDocument(month)),
      })),
    );
    const loadedMonths = this.store.getState().months;
    const newStates = reads
      .filter(({ month, result }) => {
        // A month that is ready may hold a write that is newer than this read.
        const loadedStatus = loadedMonths[month]?.status;
        return loadedStatus !== "ready" && loadedStatus !== result.status;
      })
      .map(({ month, result }): [MonthKey, MonthState] => [
        month,
        result.status === "ready" ? deriveMonthState(result.records, undefined) : result,
      ]);
    if (newStates.length > 0)
      this.store.setState({ months: { ...loadedMonths, ...Object.fromEntries(newStates) } });
    return collectDays(
      months,
      months.map((month) => this.store.getState().months[month]),
    );
  }

  /** The months that have a document, oldest first. */
  listMonths(): Promise<MonthKey[]> {
    return this.runExclusive(async () => {
      const storedMonths =
        this.store.getState().storedMonths ?? (await this.repository.listMonths());
      this.store.setState({ storedMonths });
      return storedMonths;
    });
  }

  /** Empty when the geometry document cannot be read. No distance depends on it. */
  async loadGeometries(month: MonthKey): Promise<Geometry[]> {
    const result = await this.repository.read(getGeometryDocument(month));
    return result.status === "ready" ? result.records.geometries : [];
  }

  async getEditContext(): Promise<EditContext> {
    const { clock, createId } = this.adapters;
    if (this.store.getState().status !== "ready") {
      this.publishProfile((await this.repository.readForWrite(PROFILE_DOCUMENT)).records);
    }
    const { profile, irsRates } = this.store.getState();
    const rateSetting = { customRateMills: profile.customRateMills, irsRates };
    return { profile, rateSetting, timestamp: clock.getTimestamp(), timeZone: clock, createId };
  }

  /** Rejects with a `LedgerError` when the month cannot be read. */
  async getMonth(month: MonthKey): Promise<Month> {
    const { records } = await this.repository.readForWrite(getMonthDocument(month));
    return deriveMonthState(records, this.store.getState().months[month]);
  }

  /** Applies `edit` in one atomic write, and resolves to the profile after it. */
  updateProfile(edit: (profile: Profile) => ProfileChanges): Promise<Profile> {
    return this.runExclusive(async () => {
      const changes = edit((await this.getEditContext()).profile);
      if (hasChanges(changes)) {
        await this.commitProfile(
          await this.stampChanges(await this.repository.readForWrite(PROFILE_DOCUMENT), changes),
        );
      }
      return this.store.getState().profile;
    });
  }

  /** Applies `edit` in one atomic write, after any geometry, and resolves to the month before it. */
  updateMonth(month: MonthKey, edit: MonthEdit, options: UpdateOptions = {}): Promise<Month> {
    return this.runExclusive(async () => {
      const before = await this.getMonth(month);
      const { geometries, ...changes } = edit(before, await this.getEditContext());
      if (geometries) await this.addGeometries(month, geometries);
      if (hasChanges<MonthRecords>(changes)) {
        const document = await this.repository.readForWrite(getMonthDocument(month));
        await this.commitMonth(month, await this.stampChanges(document, changes, options));
      }
      return before;
    });
  }

  /** Serializes `task` with every write. `task` must not call `updateProfile`, `updateMonth` or `listMonths`. */
  runExclusive<T>(task: () => Promise<T>): Promise<T> {
    return this.writeLock.runExclusive(task);
  }

  private async commitProfile(document: StoredDocument<ProfileRecords>): Promise<void> {
    await this.repository.write(PROFILE_DOCUMENT, document);
    this.publishProfile(document.records);
  }

  private async commitMonth(
    month: MonthKey,
    document: StoredDocument<MonthRecords>,
  ): Promise<void> {
    const monthState = deriveMonthState(document.records, this.store.getState().months[month]);
    if (monthState.days.some(hasPendingRequests)) await this.repository.pendingMonths.add(month);
    await this.repository.write(getMonthDocument(month), document);
    this.store.setState(({ months, storedMonths }) => ({
      months: { ...months, [month]: monthState },
      storedMonths:
        storedMonths?.includes(month) === false ? [...storedMonths, month].sort() : storedMonths,
    }));
  }

  /** Writes and publishes a whole document of any kind. Call it only inside `runExclusive`. */
  commitDocument(
    descriptor: DocumentDescriptor<Collections>,
    document: StoredDocument<Collections>,
  ): Promise<void> {
    const month = findMonthOfKey(descriptor.key);
    if (month) return this.commitMonth(month, document as StoredDocument<MonthRecords>);
    if (descriptor.key === PROFILE_DOCUMENT.key)
      return this.commitProfile(document as StoredDocument<ProfileRecords>);
    return this.repository.write(descriptor, document);
  }

  /** Empties the ledger. Call it only inside `runExclusive`. */
  async eraseAll(): Promise<void> {
    await this.repository.beginErasure();
    const emptyMonth = deriveMonthState(EMPTY_MONTH_RECORDS, undefined);
    this.store.setState(({ months }) => ({
      status: "ready",
      profile: deriveProfile(EMPTY_PROFILE_RECORDS),
      months: Object.fromEntries(Object.keys(months).map((month) => [month, emptyMonth])),
      storedMonths: [],
    }));
    await this.repository.finishErasure();
  }

  /** Skips a geometry document that cannot be read, which must not cost the leg its miles. */
  private async addGeometries(
    month: MonthKey,
    geometries: NonNullable<MonthChanges["geometries"]>,
  ): Promise<void> {
    const descriptor = getGeometryDocument(month);
    const document = await this.repository.read(descriptor);
    if (document.status !== "ready") return;
    const newGeometries = geometries.filter(
      ({ id }) => !document.records.geometries.some((stored) => stored.id === id),
    );
    if (newGeometries.length === 0) return;
    await this.repository.write(
      descriptor,
      await this.stampChanges(document, { geometries: newGeometries }),
    );
  }

  private async stampChanges<T extends Collections>(
    document: StoredDocument<T>,
    changes: Changes<T>,
    { isAutomatic }: UpdateOptions = {},
  ): Promise<StoredDocument<T>> {
    const revision = document.revision + 1;
    const timestamp = isAutomatic ? 0 : this.adapters.clock.getTimestamp();
    const deviceId = await this.repository.getDeviceId();
    return {
      revision,
      records: applyChanges(document.records, changes, { timestamp, deviceId, revision }),
    };
  }

  private publishProfile(records: ProfileRecords): void {
    this.store.setState(({ profile }) => ({
      status: "ready",
      profile: replaceEqualDeep(profile, deriveProfile(records)),
    }));
  }
}
