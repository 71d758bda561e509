import path from "node:path";
import { parseArgs } from "node:util";

import { DEV_ROOT, exportProject } from "./expoCli";
import { runMain } from "./runMain";

runMain(async () => {
  const { values } = parseArgs({ options: { "output-directory": { type: "string" } } });
  const outputDirectory = values["output-directory"];
  if (!outputDirectory) throw new Error("--output-directory is required");
  const { API_URL } = process.env;
  if (!API_URL) throw new Error("API_URL must be set to the address that the preview calls");

  exportProject(DEV_ROOT, path.resolve(outputDirectory), API_URL, ["--platform", "web"]);
  console.log(`Serve ${outputDirectory} with index.html as the fallback for unknown paths.`);
});
