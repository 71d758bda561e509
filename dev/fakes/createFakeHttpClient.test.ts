import { createTestFakes, getTestApi } from "../testing/createTestFakes";

test("reaches the API while online", async () => {
  const { httpClient } = await createTestFakes();

  await expect(httpClient.get("/health")).resolves.toMatchObject({ status: 200 });
});

test("fails without sending the request while offline", async () => {
  const { httpClient, network } = await createTestFakes();
  network.setConnected(false);

  await expect(httpClient.get("/health")).rejects.toMatchObject({ code: "ERR_NETWORK" });
  expect((await getTestApi()).controls.requests).toEqual([]);
});

test("fails with status 503 during an API outage", async () => {
  const { httpClient, apiOutage } = await createTestFakes();
  apiOutage.setActive(true);

  await expect(httpClient.get("/health")).rejects.toMatchObject({ response: { status: 503 } });
});
