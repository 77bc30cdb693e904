// Fails if a phone bundle holds development code, or if the release asks for a permission.
import assert from 'node:assert/strict';
import path from 'node:path';

import { listDevelopmentModules } from './release/bundles';
import { listPermissions } from './release/permissions';

const APP_ROOT = path.resolve(__dirname, '..');

/** A tiny Expo project with planted faults. It shows that the check can still detect them. */
const CANARY_ROOT = path.join(__dirname, 'release/canary');
const EXPECTED_CANARY_PROBLEMS = [
  'android bundle holds dev/planted.js',
  'ios bundle holds dev/planted.js',
  'android asks for android.permission.CAMERA',
  'android asks for android.permission.INTERNET',
  'ios asks for NSCameraUsageDescription',
];

function listProblems(projectRoot: string): string[] {
  return [
    ...listDevelopmentModules(projectRoot).map(
      ({ platform, modulePath }) => `${platform} bundle holds ${modulePath}`,
    ),
    ...listPermissions(projectRoot).map(({ platform, name }) => `${platform} asks for ${name}`),
  ];
}

assert.deepEqual(new Set(listProblems(CANARY_ROOT)), new Set(EXPECTED_CANARY_PROBLEMS));
console.log(`Found the ${EXPECTED_CANARY_PROBLEMS.length} faults planted in the canary project.`);

console.log('Exporting the Android and iOS bundles…');
const problems = listProblems(APP_ROOT);
if (problems.length > 0) {
  console.error(
    `The release check failed:\n${problems.map((problem) => `- ${problem}`).join('\n')}`,
  );
  process.exit(1);
}
console.log('The release holds no development code and asks for no permission.');
