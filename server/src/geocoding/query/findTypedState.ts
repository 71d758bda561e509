import { findStateCode, STATE_NAMES } from "../postalData";
import { isOneEditApart } from "../text/isOneEditApart";

/** A shorter word is too often one edit from a state by chance, as "Main" is. */
const MIN_MISTYPED_STATE_LENGTH = 6;

/** The abbreviations of newspapers and letterheads, without their periods. */
const TRADITIONAL_ABBREVIATIONS = new Map(
  Object.entries({
    ...{ ala: "AL", ariz: "AZ", ark: "AR", cal: "CA", calif: "CA", colo: "CO", conn: "CT" },
    ...{ del: "DE", fla: "FL", ill: "IL", ind: "IN", kan: "KS", kans: "KS", mass: "MA" },
    ...{ mich: "MI", minn: "MN", miss: "MS", mont: "MT", neb: "NE", nebr: "NE", nev: "NV" },
    ...{ nmex: "NM", ndak: "ND", okla: "OK", ore: "OR", oreg: "OR", penn: "PA", penna: "PA" },
    ...{ sdak: "SD", tenn: "TN", tex: "TX", wash: "WA", wva: "WV", wis: "WI", wisc: "WI" },
    wyo: "WY",
  }),
);

/** Returns the code of the state that `letters` names, abbreviates or mistypes, or null. */
export function findTypedState(letters: string): string | null {
  const code = findStateCode(letters) ?? TRADITIONAL_ABBREVIATIONS.get(letters);
  if (code) return code;
  if (letters.length < MIN_MISTYPED_STATE_LENGTH) return null;
  for (const [name, stateCode] of STATE_NAMES) {
    if (isOneEditApart(letters, name)) return stateCode;
  }
  return null;
}
