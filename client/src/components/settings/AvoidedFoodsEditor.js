import { MAX_AVOIDED_FOOD_COUNT, MAX_AVOIDED_FOOD_LENGTH, parseAvoidedFoods } from '@thyme-left/domain/profile';
import { union, without } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { Row } from '../common/Row';
import { TextField } from '../common/TextField';

export function AvoidedFoodsEditor({ profile: { avoidedFoods }, onChange }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [error, setError] = useState(null);

  function addTypedFoods() {
    const names = union(avoidedFoods, parseAvoidedFoods(text));
    if (names.some((name) => name.length > MAX_AVOIDED_FOOD_LENGTH)) {
      setError(t('common.nameTooLong'));
    } else if (names.length > MAX_AVOIDED_FOOD_COUNT) {
      setError(t('settings.diet.tooManyAvoided', { count: MAX_AVOIDED_FOOD_COUNT }));
    } else {
      setError(null);
      setText('');
      onChange({ avoidedFoods: names });
    }
  }

  // A food that was typed but not added is kept when the user leaves the field, since it may be an allergy.
  const addOnUnmount = useEffectEvent(() => text !== '' && addTypedFoods());
  useEffect(() => () => addOnUnmount(), []);

  return (
    <Card>
      <TextField
        label={t('settings.diet.avoided')}
        placeholder={t('settings.diet.avoidedPlaceholder')}
        value={text}
        error={error}
        enterKeyHint="done"
        onChangeText={setText}
        onSubmitEditing={addTypedFoods}
        trailing={<Button isSmall variant="text" label={t('common.add')} onPress={addTypedFoods} />}
      />
      {avoidedFoods.length > 0 && (
        <Row wraps>
          {avoidedFoods.map((name) => (
            <Chip
              key={name}
              label={name}
              aria-label={t('settings.diet.stopAvoiding', { name })}
              trailingIcon="close"
              onPress={() => onChange({ avoidedFoods: without(avoidedFoods, name) })}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}
