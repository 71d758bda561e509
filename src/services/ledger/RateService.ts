import { IRS_RATE_TABLE, irsRateTableSchema, type IrsRateTable } from "../../../contract/irsRates";
import { isAtLeastAsRecent } from "../../domain/rates";
import type { KeyValueStorage } from "../../platform/keyValueStorage";
import { StoredValue } from "../../storage/StoredValue";
import type { ApiClient, ApiFailure } from "../api/ApiClient";
import type { Ledger } from "./Ledger";

/** No method changes a logged day. `BulkEditService` with `createRateEdit` does that when the user asks. */
export class RateService {
  private readonly storedTable: StoredValue<IrsRateTable>;

  constructor(
    private readonly ledger: Ledger,
    private readonly api: ApiClient,
    storage: KeyValueStorage,
  ) {
    this.storedTable = new StoredValue(
      storage,
      "irsRates",
      irsRateTableSchema,
      () => IRS_RATE_TABLE,
    );
  }

  /** Uses the table that was last fetched, unless the app's own is newer or it cannot be read. */
  async load(): Promise<void> {
    const irsRates = await this.storedTable.get().catch(() => IRS_RATE_TABLE);
    if (isAtLeastAsRecent(irsRates, this.ledger.store.getState().irsRates))
      this.ledger.store.setState({ irsRates });
  }

  /** Null selects the IRS table. */
  async setCustomRate(customRateMills: number | null): Promise<void> {
    await this.ledger.updateProfile(() => ({
      rateSettings: [{ id: "rateSetting", customRateMills }],
    }));
  }

  /** Fetches the IRS table. Rejects only when a new table cannot be stored. */
  async refreshIrsRates(): Promise<"updated" | "unchanged" | ApiFailure["status"]> {
    const result = await this.api.getIrsRates();
    if (result.status !== "ok") return result.status;
    const current = this.ledger.store.getState().irsRates;
    if (
      !isAtLeastAsRecent(result.data, current) ||
      JSON.stringify(result.data) === JSON.stringify(current)
    )
      return "unchanged";
    await this.storedTable.set(result.data);
    this.ledger.store.setState({ irsRates: result.data });
    return "updated";
  }
}
