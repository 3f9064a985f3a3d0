import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Column } from '../common/Column';
import { OutlinedCard } from '../common/OutlinedCard';
import { Row } from '../common/Row';
import { PantryMatchRing } from './PantryMatchRing';
import { RecipeArtwork } from './RecipeArtwork';

/** A large card with artwork on top. eyebrow is shown above the title; caption, highlight and children below it. */
export function FeaturedRecipeCard({
  recipe,
  match,
  eyebrow,
  caption,
  highlight,
  artworkHeight = 130,
  children,
  ...cardProps
}) {
  return (
    <OutlinedCard {...cardProps}>
      <RecipeArtwork recipe={recipe} height={artworkHeight} />
      <Column gap="sm" style={styles.body}>
        <Row gap="md">
          <Column fills style={styles.texts}>
            {Boolean(eyebrow) && (
              <AppText variant="caption" color="secondaryText">
                {eyebrow}
              </AppText>
            )}
            <AppText variant="section" maxScale={1.5} numberOfLines={4}>
              {recipe.title}
            </AppText>
            {Boolean(caption) && (
              <AppText variant="caption" color="secondaryText">
                {caption}
              </AppText>
            )}
            {Boolean(highlight) && (
              <AppText variant="label" color="success" maxScale={1.6}>
                {highlight}
              </AppText>
            )}
          </Column>
          {match && <PantryMatchRing matchRatio={match.matchRatio} />}
        </Row>
        {children}
      </Column>
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: 14, paddingVertical: SPACE.md },
  texts: { gap: 1 },
});
