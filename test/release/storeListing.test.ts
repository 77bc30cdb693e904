import { readFileSync } from 'node:fs';

const FIELD_PATTERN =
  /^(?<name>.+) \(.*, (?<limit>\d+) characters\)\n\n```text\n(?<text>[^`]+)\n```/;

const [, ...sections] = readFileSync('appstore/listing.md', 'utf8').split('\n## ');
const fields = sections.map((section) => ({ ...section.match(FIELD_PATTERN).groups }));

test.each(fields)('$name is within $limit characters', ({ text, limit }) => {
  expect(text.length).toBeLessThanOrEqual(Number(limit));
});
