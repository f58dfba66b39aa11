import { DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';

/** Holds the databases and the media files. An iOS update changes its absolute path. */
export function getDataDirectory(): string {
  return `${DocumentDirectoryPath}/data`;
}

/**
 * Keeps the directory out of iOS backups, as the manifest does on Android. A backup would copy an
 * employer's records to a personal account, and restore a stale outbox to another phone.
 */
export function createDataDirectory(): Promise<void> {
  return mkdir(getDataDirectory(), { NSURLIsExcludedFromBackupKey: true });
}
