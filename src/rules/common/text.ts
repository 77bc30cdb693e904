/** "1 bye", "3 byes", "1,260 minutes" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  const digits = count < 1000 ? count : count.toLocaleString('en-GB');
  return `${digits} ${count === 1 ? singular : plural}`;
}

/** "Ann, Bea and Cat". Hermes has no `Intl.ListFormat`. */
export function formatList(items: string[]): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}
