import { Directory, Paths } from "expo-file-system";

/** Returns the cache directory that holds every shared file, creating it if iOS has purged it. */
export function getExportDirectory(): Directory {
  const directory = new Directory(Paths.cache, "Exports");
  directory.create({ idempotent: true });
  return directory;
}
