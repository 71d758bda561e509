import { waitFor } from "@testing-library/react-native";

import { addAddress, MAIN_ST, PRAIRIE_RD } from "../../dev/testing/daySteps";
import { renderApp } from "../../dev/testing/renderApp";

test("acceptance check 12: the widget shows today's miles after a business leg is saved", async () => {
  const { fakes } = await renderApp({ scenario: "empty" });
  expect(fakes.widget.getValues()).toMatchObject({ businessMiles: "0.0", stopCount: 0 });

  await addAddress(MAIN_ST);
  await addAddress(PRAIRIE_RD);

  await waitFor(() =>
    expect(fakes.widget.getValues()).toEqual({
      businessMiles: "6.2",
      totalMiles: "6.2",
      stopCount: 2,
      unresolvedLegCount: 0,
    }),
  );
});
