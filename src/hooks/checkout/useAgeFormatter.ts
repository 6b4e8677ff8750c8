import { useTranslation } from 'react-i18next';

/** Returns the function that formats a slot's age: "5 anni", or "18 anni o più" for null. */
export function useAgeFormatter(): (childAge: number | null) => string {
  const { t } = useTranslation();
  return (childAge) => {
    if (childAge === null) {
      return t('checkout.ages.adult');
    }
    return childAge === 0
      ? t('checkout.ages.underOne')
      : t('checkout.ages.years', { count: childAge });
  };
}
