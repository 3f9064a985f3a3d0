import { useTranslation } from 'react-i18next';
import { createPlannerText } from '../utils/plannerText';
import { useFormat } from './useFormat';

export function usePlannerText() {
  const { t } = useTranslation();
  return createPlannerText({ t, format: useFormat() });
}
