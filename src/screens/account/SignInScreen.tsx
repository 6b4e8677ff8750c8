import type { ReactNode } from 'react';

import { Screen } from '../../components/common';

export function SignInScreen(): ReactNode {
  return <Screen title="SignIn">{null}</Screen>;
}
