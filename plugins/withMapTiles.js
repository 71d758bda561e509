const fs = require("node:fs");
const path = require("node:path");

const { IOSConfig, withXcodeProject } = require("expo/config-plugins");

const { fileName, maxSizeBytes } = require("../contract/mapTiles.json");

/** Returns the path of the tile archive in `directory`, or throws if it is absent or too large. */
function findTileArchive(directory) {
  const archiveFile = path.resolve(directory, fileName);
  const sizeBytes = fs.statSync(archiveFile, { throwIfNoEntry: false })?.size;
  if (sizeBytes === undefined) {
    throw new Error(`MAP_TILES_DIRECTORY must contain ${fileName}, received ${directory}`);
  }
  if (sizeBytes > maxSizeBytes) {
    throw new Error(`${archiveFile} must be at most ${maxSizeBytes} bytes, received ${sizeBytes}`);
  }
  return archiveFile;
}

/** Adds the archive in MAP_TILES_DIRECTORY to the app bundle's resources. */
function withMapTiles(config) {
  return withXcodeProject(config, (projectConfig) => {
    const directory = process.env.MAP_TILES_DIRECTORY;
    if (!directory) {
      console.warn("MAP_TILES_DIRECTORY is not set: the map will show the outline without roads.");
      return projectConfig;
    }
    const { platformProjectRoot, projectName } = projectConfig.modRequest;
    const filepath = path.join(projectName, fileName);
    fs.copyFileSync(findTileArchive(directory), path.join(platformProjectRoot, filepath));
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      filepath,
      groupName: projectName,
      isBuildFile: true,
      project: projectConfig.modResults,
    });
    return projectConfig;
  });
}

module.exports = withMapTiles;
module.exports.findTileArchive = findTileArchive;
