import type { ReactElement } from 'react';

import { Notice } from '../kit';

export function NoSearchResults({ query }: { query: string }): ReactElement {
  const message =
    query.trim() === '' ? 'There are no players to list yet.' : `Nobody matches “${query.trim()}”.`;
  return <Notice tone="neutral" icon="search" message={message} />;
}
