import { CATEGORY_PICTURES } from '@thyme-left/domain/foods';
import { useTextContext } from '../../../hooks/useShoppingLists';
import { formatRoundedMoney } from '../../../utils/shoppingText';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { Column } from '../../common/Column';
import { LinearProgress } from '../../common/LinearProgress';
import { PictureTile } from '../../common/PictureTile';
import { Row } from '../../common/Row';
import { SectionHeading } from '../../common/SectionHeading';

/** A bar for the spending in each category, relative to the largest. */
export function CategoryShares({ spending: { categories } }) {
  const { t, format } = useTextContext();

  return (
    <>
      <SectionHeading title={t('shopping.spending.categories')} />
      <Card>
        {categories.map(({ category, spent }) => (
          <Row key={category} gap="md">
            <PictureTile emoji={CATEGORY_PICTURES[category]} size={40} />
            <Column fills gap="xs">
              <Row align="flex-end">
                <Column fills>
                  <AppText variant="label">{t(`foods.categories.${category}`)}</AppText>
                </Column>
                <AppText variant="label" color="secondaryText">
                  {formatRoundedMoney(spent, format)}
                </AppText>
              </Row>
              <LinearProgress progress={spent / categories[0].spent} label={t(`foods.categories.${category}`)} />
            </Column>
          </Row>
        ))}
      </Card>
    </>
  );
}
