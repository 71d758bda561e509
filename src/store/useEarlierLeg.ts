import { useEffect, useState } from "react";

import type { Leg } from "../domain/leg";
import { useServices } from "./ServicesContext";

/** The latest routed leg between the same two locations as `leg`. Undefined while it is searched. */
export function useEarlierLeg(leg: Leg): Leg | undefined {
  const { legs } = useServices();
  const [earlierLeg, setEarlierLeg] = useState<Leg>();

  useEffect(() => {
    let isCurrent = true;
    void legs.findEarlierLeg(leg).then((result) => isCurrent && setEarlierLeg(result));
    return () => {
      isCurrent = false;
    };
  }, [legs, leg]);

  return earlierLeg;
}
