import type { ReactElement } from 'react';

import { Notice } from '../kit';

export function NoSearchResults({ query }: { query: string }): ReactElement {
  const message =
    query.trim() === '' ? 'There is nobody to show here yet.' : `Nobody matches “${query.trim()}”.`;
  return <Notice tone="neutral" icon="search" message={message} />;
}
