import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PLATFORMS, runExpo, type Platform } from './runExpo';

/** Source maps give each path from the project root, with a leading slash. */
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e|bench|scripts)\//;

/** Compiling proves that Hermes accepts the syntax, but its compiler has no build for Linux on Arm. */
const BYTECODE_FLAGS =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

interface BundledModule {
  platform: Platform;
  modulePath: string;
}

/** Exports both phone bundles, and lists their modules that come from development directories. */
export function listDevelopmentModules(projectRoot: string): BundledModule[] {
  runExpo(projectRoot, ['export', '--source-maps', ...BYTECODE_FLAGS]);
  const readOutput = (fileName: string): string =>
    readFileSync(path.join(projectRoot, 'dist', fileName), 'utf8');
  const metadata: { fileMetadata: Record<Platform, { bundle: string }> } = JSON.parse(
    readOutput('metadata.json'),
  );

  return PLATFORMS.flatMap((platform) => {
    const sourceMap: { sources: string[] } = JSON.parse(
      readOutput(`${metadata.fileMetadata[platform].bundle}.map`),
    );
    return sourceMap.sources
      .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
      .map((source) => ({ platform, modulePath: source.slice(1) }));
  });
}
