import { Router } from "express";
import { z } from "zod";

import { irsRateTableSchema } from "../../contract/irsRates";
import { endpointSchema, failureSchema, type FakeApiControls } from "./FakeApiControls";

const failureRequestSchema = z.object({
  endpoint: z.union([endpointSchema, z.literal("all")]).default("all"),
  failure: failureSchema.nullable(),
});
const endpointRequestSchema = z.object({ endpoint: endpointSchema });

/** `FakeApiControls` over HTTP. `GET /state` returns the state; each `POST` answers 204. */
export function createControlRouter(controls: FakeApiControls): Router {
  const router = Router();

  function addCommand<Body>(path: string, schema: z.ZodType<Body>, run: (body: Body) => void) {
    router.post(path, (request, response) => {
      run(schema.parse(request.body));
      response.sendStatus(204);
    });
  }

  addCommand("/failure", failureRequestSchema, ({ endpoint, failure }) =>
    controls.setFailure(endpoint, failure),
  );
  addCommand("/hold", endpointRequestSchema, ({ endpoint }) => controls.holdResponses(endpoint));
  addCommand("/release", endpointRequestSchema, ({ endpoint }) =>
    controls.releaseResponses(endpoint),
  );
  addCommand("/irs-rates", irsRateTableSchema, (table) => controls.setIrsRateTable(table));
  addCommand("/reset", z.unknown(), () => controls.reset());

  router.get("/state", (_request, response) => {
    const { requests, sentMails } = controls;
    response.json({ failures: controls.getFailures(), requests, sentMails });
  });

  return router;
}
