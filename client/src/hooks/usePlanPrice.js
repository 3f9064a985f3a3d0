import { useTranslation } from 'react-i18next';
import { PLAN_CURRENCY, PLAN_PRICES } from '../constants/plus';
import { useServices } from './useRuntime';

/** Returns a text such as "$29.99 a year". */
export function usePlanPrice(plan) {
  const { t } = useTranslation();
  const { locale } = useServices();
  const amount = PLAN_PRICES[plan].toLocaleString(locale.languageTag, { style: 'currency', currency: PLAN_CURRENCY });
  return t(`account.plans.${plan}.price`, { amount });
}
