import { readFileSync } from 'node:fs';

import appConfig from '../../app.config';
import { PRIVACY_SECTIONS, PRIVACY_SUMMARY } from '../../src/components/privacy/privacyPolicy';

test('legal/privacy.md has the same text as the Privacy screen', () => {
  const expectedBlocks = [
    '# Drawsheet privacy policy',
    PRIVACY_SUMMARY,
    ...PRIVACY_SECTIONS.flatMap(({ title, paragraphs }) => [`## ${title}`, ...paragraphs]),
  ];

  expect(readFileSync('legal/privacy.md', 'utf8').trim().split('\n\n')).toEqual(expectedBlocks);
});

test('Android cloud backup is off, as the policy states', () => {
  expect(appConfig.android.allowBackup).toBe(false);
});
