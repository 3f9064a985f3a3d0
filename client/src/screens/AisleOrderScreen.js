import { sortAisles } from '@thyme-left/domain/shopping';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { IconButton } from '../components/common/IconButton';
import { ListRow } from '../components/common/ListRow';
import { Row } from '../components/common/Row';
import { RowGroup } from '../components/common/RowGroup';
import { Screen } from '../components/common/Screen';
import { AISLE_PICTURES } from '../components/shopping/aislePictures';
import { useLayout } from '../hooks/useLayout';
import { useProfileEditor } from '../hooks/useProfileEditor';
import { playSelectionHaptic } from '../utils/haptics';

export function AisleOrderScreen() {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const { profile, onChange } = useProfileEditor();
  const aisles = sortAisles(profile.aisleOrder);

  function saveOrder(nextOrder) {
    playSelectionHaptic();
    onChange({ aisleOrder: nextOrder });
  }

  function moveAisle(aisle, targetIndex) {
    const otherAisles = aisles.filter((other) => other !== aisle);
    saveOrder([...otherAisles.slice(0, targetIndex), aisle, ...otherAisles.slice(targetIndex)]);
  }

  function renderAisle(aisle, index) {
    const name = t(`foods.aisles.${aisle}`);
    const buttons = (
      <Row gap="xs">
        <IconButton
          icon="arrow-up"
          size={20}
          label={t('shopping.aisles.moveUp', { aisle: name })}
          disabled={index === 0}
          onPress={() => moveAisle(aisle, index - 1)}
        />
        <IconButton
          icon="arrow-down"
          size={20}
          label={t('shopping.aisles.moveDown', { aisle: name })}
          disabled={index === aisles.length - 1}
          onPress={() => moveAisle(aisle, index + 1)}
        />
      </Row>
    );
    return <ListRow key={aisle} emoji={!isLargeText && AISLE_PICTURES[aisle]} title={name} trailing={buttons} />;
  }

  return (
    <Screen title={t('shopping.aisles.title')}>
      <AppText color="secondaryText">{t('shopping.aisles.message')}</AppText>
      <RowGroup>{aisles.map(renderAisle)}</RowGroup>
      {profile.aisleOrder.length > 0 && (
        <Button variant="text" label={t('shopping.aisles.reset')} onPress={() => saveOrder([])} />
      )}
    </Screen>
  );
}
