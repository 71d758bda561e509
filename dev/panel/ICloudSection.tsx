import type { SyncFailure } from "../../src/platform/sync";
import type { DevSession } from "../DevSession";
import { FAKE_ACCOUNT_ID } from "../fakes/FakeSync";
import { uploadScenario } from "../scenarios/uploadScenario";
import { PanelButton, PanelChoice, PanelRow, PanelSection, PanelText } from "./PanelControls";

const SIGNED_OUT = "signed out";
const ACCOUNT_OPTIONS = [SIGNED_OUT, FAKE_ACCOUNT_ID, "account-2"];
const FAILURE_OPTIONS = [
  "working",
  "quotaExceeded",
  "serviceUnavailable",
  "notAuthenticated",
] as const;

export function ICloudSection({ adapters: { sync }, services }: DevSession) {
  function setFailure(option: SyncFailure["code"] | "working") {
    sync.setFailure(option === "working" ? null : { code: option });
    void services.sync.synchronize();
  }

  function eraseLog() {
    sync.cloud.deleteZone(sync.accountId ?? FAKE_ACCOUNT_ID);
    void services.sync.synchronize();
  }

  async function uploadOtherLog() {
    await uploadScenario("subscriber", sync.cloud);
    await services.sync.synchronize();
  }

  return (
    <PanelSection title="iCloud">
      <PanelChoice
        options={ACCOUNT_OPTIONS}
        initialValue={sync.accountId ?? SIGNED_OUT}
        onChange={(option) => (option === SIGNED_OUT ? sync.signOut() : sync.signIn(option))}
      />
      <PanelChoice<SyncFailure["code"] | "working">
        options={FAILURE_OPTIONS}
        initialValue={sync.failure?.code ?? "working"}
        onChange={setFailure}
      />
      <PanelRow>
        <PanelButton
          label={`Upload another phone’s log to ${FAKE_ACCOUNT_ID}`}
          onPress={uploadOtherLog}
        />
        <PanelButton label="Erase the log in iCloud" onPress={eraseLog} />
      </PanelRow>
      <PanelText>The fake iCloud is in memory: a reload erases it and signs out.</PanelText>
    </PanelSection>
  );
}
