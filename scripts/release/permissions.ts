import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { difference, partition, union } from 'es-toolkit';
import type { AndroidConfig, InfoPlist } from 'expo/config-plugins';

import { runExpo, type Platform } from './runExpo';

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const USES_PERMISSION_PATTERN = /(?<=<uses-permission[^>]*android:name=")[^"]+/g;

interface Permission {
  platform: Platform;
  name: string;
}

/** The native files as `expo prebuild` would write them. */
interface NativeConfig {
  android: { manifest: AndroidConfig.Manifest.AndroidManifest };
  ios: { infoPlist: InfoPlist; entitlements: Record<string, unknown> };
}

/** Lists the Android permissions, and the iOS usage descriptions and entitlements, of a project. */
export function listPermissions(projectRoot: string): Permission[] {
  const output = runExpo(projectRoot, ['config', '--type', 'introspect', '--json']);
  const { android, ios }: NativeConfig = JSON.parse(output)._internal.modResults;
  return [
    ...listAndroidPermissions(android).map((name): Permission => ({ platform: 'android', name })),
    ...listIosPermissions(ios).map((name): Permission => ({ platform: 'ios', name })),
  ];
}

/** Gradle merges each library's permissions into the app's, less those that the app removes. */
function listAndroidPermissions({ manifest: { manifest } }: NativeConfig['android']): string[] {
  const [removals, requests] = partition(
    [...(manifest['uses-permission'] ?? []), ...(manifest['uses-permission-sdk-23'] ?? [])],
    (element) => element.$['tools:node'] === 'remove',
  );
  return difference(
    union(requests.map(getPermissionName), listLibraryPermissions()),
    removals.map(getPermissionName),
  );
}

function getPermissionName(element: AndroidConfig.Manifest.ManifestUsesPermission): string {
  return element.$['android:name'];
}

function listLibraryPermissions(): string[] {
  const lockfile: { packages: object } = JSON.parse(
    readFileSync(path.join(REPOSITORY_ROOT, 'package-lock.json'), 'utf8'),
  );
  return Object.keys(lockfile.packages)
    .map((packagePath) =>
      path.join(REPOSITORY_ROOT, packagePath, 'android/src/main/AndroidManifest.xml'),
    )
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap(
      (manifestPath) => readFileSync(manifestPath, 'utf8').match(USES_PERMISSION_PATTERN) ?? [],
    );
}

function listIosPermissions({ infoPlist, entitlements }: NativeConfig['ios']): string[] {
  return [
    ...Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription')),
    ...Object.keys(entitlements),
  ];
}
