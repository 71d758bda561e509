import { CAR_ID, createSamplePlace } from "../../dev/scenarios/sampleProfile";
import { createLocationFromPlace } from "../../src/domain/location";
import type { ScreenState } from "../support/screenState";

export const states: ScreenState[] = [
  { name: "days", scenario: "subscriber", path: "/days" },
  { name: "days-empty", scenario: "empty", path: "/days" },
  {
    name: "days-pending-long-text",
    scenario: "free",
    path: "/days",
    now: "2027-01-05T16:30:00-06:00",
    async prepare(page) {
      const location = {
        ...createLocationFromPlace(createSamplePlace("school")),
        label: "Meadowlark Elementary School Playground",
      };
      await page.evaluate(() => dev.adapters.network.setConnected(false));
      await page.evaluate((stop) => dev.services.stops.add(stop), {
        date: "2027-01-04",
        vehicleId: CAR_ID,
        location,
      });
      await page.getByText("1 pending").waitFor();
    },
  },
  {
    name: "days-add-past-day",
    scenario: "free",
    path: "/days",
    async prepare(page) {
      await page.getByRole("button", { name: "Add past day" }).click();
      await page.getByRole("button", { name: /^Open/ }).waitFor();
    },
  },
];
