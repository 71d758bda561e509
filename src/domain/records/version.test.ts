import { applyChanges } from "./version";

const stored = { id: "a", name: "old", modifiedAt: 500, deviceId: "other", revision: 0 };

test("stamps a changed record with the time, device and revision of the write", () => {
  const { items } = applyChanges(
    { items: [stored] },
    { items: [{ id: "a", name: "new" }] },
    { timestamp: 900, deviceId: "this", revision: 3 },
  );
  expect(items).toEqual([{ id: "a", name: "new", modifiedAt: 900, deviceId: "this", revision: 3 }]);
});

test("modifiedAt increases even when the clock is behind the previous version", () => {
  const { items } = applyChanges(
    { items: [stored] },
    { items: [stored] },
    { timestamp: 100, deviceId: "this", revision: 1 },
  );
  expect(items[0].modifiedAt).toBe(501);
});
