import { existsSync } from 'node:fs';
import { join } from 'node:path';
import configPlugins, { type AndroidManifest } from 'expo/config-plugins.js';
import { runInPhone } from './expo';

export interface NativeSettings {
  /** The app's own manifest, as the config and its plugins write it. */
  manifest: AndroidManifest;
  /** The manifest of each linked library that has one. Gradle merges these into the app's. */
  libraryManifests: Record<string, AndroidManifest>;
  gradleProperties: { key?: string; value?: string }[];
  infoPlist: Record<string, unknown>;
  entitlements: Record<string, unknown>;
}

interface Project {
  sourceDir: string;
}

const ask = async <Answer>(command: string): Promise<Answer> =>
  JSON.parse(await runInPhone([...command.split(' '), '--json']));

async function linkedProjects(): Promise<[string, Project][]> {
  const expo = await ask<{ modules: { packageName: string; projects: Project[] }[] }>(
    'expo-modules-autolinking resolve --platform android',
  );
  const others = await ask<{ dependencies: Record<string, { platforms: { android: Project } }> }>(
    'expo-modules-autolinking react-native-config --platform android',
  );
  return [
    ...expo.modules.flatMap(({ packageName, projects }) => projects.map((project) => [packageName, project])),
    ...Object.entries(others.dependencies).map(([name, { platforms }]) => [name, platforms.android]),
  ] as [string, Project][];
}

export async function readNativeSettings(): Promise<NativeSettings> {
  const config = await ask<{ _internal: { modResults: Record<'android' | 'ios', NativeSettings> } }>(
    'expo config --type introspect',
  );
  const { android, ios } = config._internal.modResults;
  const libraryManifests: NativeSettings['libraryManifests'] = {};
  for (const [name, { sourceDir }] of await linkedProjects()) {
    const file = join(sourceDir, 'src/main/AndroidManifest.xml');
    if (!existsSync(file)) continue;
    libraryManifests[name] = await configPlugins.AndroidConfig.Manifest.readAndroidManifestAsync(file);
  }
  return {
    manifest: android.manifest,
    libraryManifests,
    gradleProperties: android.gradleProperties,
    infoPlist: ios.infoPlist,
    entitlements: ios.entitlements,
  };
}

function requests({ manifest }: AndroidManifest): { name: string; isRemoval: boolean }[] {
  return [...(manifest['uses-permission'] ?? []), ...(manifest['uses-permission-sdk-23'] ?? [])].map(
    ({ $ }) => ({
      name: $['android:name'].replace('android.permission.', ''),
      isRemoval: $['tools:node'] === 'remove',
    }),
  );
}

/** What the merged manifest will ask for, each with those who ask. */
export function androidPermissions({ manifest, libraryManifests }: NativeSettings): Record<string, string[]> {
  const blocked = requests(manifest).flatMap(({ name, isRemoval }) => (isRemoval ? [name] : []));
  const askers: Record<string, string[]> = {};
  for (const [asker, source] of Object.entries({ app: manifest, ...libraryManifests })) {
    for (const { name, isRemoval } of requests(source)) {
      if (!isRemoval && !blocked.includes(name)) (askers[name] ??= []).push(asker);
    }
  }
  return askers;
}
