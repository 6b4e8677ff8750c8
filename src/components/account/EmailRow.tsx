import type { ReactNode } from 'react';

import { formatEmail } from '../../utils/emails';
import { ListRow } from '../ui';

type Props = { label: string; email: string; onPress?: () => void };

export function EmailRow({ email, ...rowProps }: Props): ReactNode {
  const title = formatEmail(email);
  return <ListRow {...rowProps} icon="mail-outline" title={title} />;
}
