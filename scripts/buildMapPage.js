const fs = require("node:fs");
const path = require("node:path");

const { buildSync } = require("esbuild");

const mapDirectory = path.resolve(__dirname, "../src/components/routeMap");
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'";

/**
 * Bundles the map page, with Leaflet and the outline, into mapPage.generated.js. The Metro and
 * Jest configs call it, so the module is current whenever either starts. Returns the bundled files.
 */
function buildMapPage() {
  const { outputFiles, metafile } = buildSync({
    entryPoints: [path.join(mapDirectory, "page/main.ts")],
    outdir: mapDirectory,
    write: false,
    metafile: true,
    bundle: true,
    minify: true,
    target: "safari17",
    // Leaflet's stylesheet refers to the images of controls that the page does not use.
    external: ["*.png"],
  });
  const getOutput = (extension) => outputFiles.find((file) => file.path.endsWith(extension)).text;
  const html = [
    '<!doctype html><html lang="en"><head><meta charset="utf-8"><title>Route map</title>',
    `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">`,
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    `<style>${getOutput(".css")}</style></head>`,
    `<body><script>${getOutput(".js")}</script></body></html>`,
  ].join("");

  const moduleFile = path.join(mapDirectory, "mapPage.generated.js");
  const source = `export const MAP_PAGE_HTML = ${JSON.stringify(html)};\n`;
  // Rewriting an unchanged file would make a running Metro reload the app.
  const isCurrent = fs.existsSync(moduleFile) && fs.readFileSync(moduleFile, "utf8") === source;
  if (!isCurrent) fs.writeFileSync(moduleFile, source);
  return { sources: Object.keys(metafile.inputs) };
}

module.exports = { buildMapPage };
