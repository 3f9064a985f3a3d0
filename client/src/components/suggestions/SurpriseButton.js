import { getMealAt } from '@thyme-left/domain/suggestions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { Button } from '../common/Button';
import { SurpriseSheet } from './SurpriseSheet';

export function SurpriseButton({ variant }) {
  const { t } = useTranslation();
  const meal = getMealAt(useNow());
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button
        variant={variant}
        icon="sparkles"
        label={t(`cooking.surprise.open.${meal}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SurpriseSheet initialMeal={meal} onClose={() => setIsOpen(false)} />}
    </>
  );
}
