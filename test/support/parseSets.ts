/** Parses a score such as "6-4 6-7(5) 10-8" into sets. */
export function parseSets(text) {
  return [...text.matchAll(/(\d+)-(\d+)(?:\((\d+)\))?/g)].map(([, a, b, tb]) => ({
    a: Number(a),
    b: Number(b),
    tb: tb && Number(tb),
  }));
}
