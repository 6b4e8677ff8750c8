import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../../../api/errors';

/** Returns the translated text of `error`, or undefined when there is no error. */
export function useErrorMessage(error: unknown): string | undefined {
  const { t } = useTranslation();
  return error ? t(`errors.${getErrorCode(error)}`) : undefined;
}
