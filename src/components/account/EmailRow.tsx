import type { ReactNode } from 'react';

import { ListRow } from '../ui';

type Props = { label: string; email: string; onPress?: () => void };

export function EmailRow({ email, ...rowProps }: Props): ReactNode {
  // A zero-width space lets the address wrap before "@" instead of inside a word.
  const title = email.replace('@', '\u200B@');
  return <ListRow {...rowProps} icon="mail-outline" title={title} />;
}
