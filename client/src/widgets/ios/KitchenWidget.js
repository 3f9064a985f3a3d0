import { HStack, Image, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  multilineTextAlignment,
  padding,
  shapes,
} from '@expo/ui/swift-ui/modifiers';

/** entry is one of buildWidgetTimeline. The props are empty for the system's placeholder. */
export function KitchenWidget({ entry, colorsByScheme }, { colorScheme, widgetRenderingMode }) {
  'widget';

  if (!entry) {
    return (
      <Image systemName="leaf.fill" size={40} color="white" modifiers={[containerBackground('green', 'widget')]} />
    );
  }

  const colors = colorsByScheme[colorScheme];

  // A tinted or clear home screen draws every color as white, so a fill would hide its text.
  function createFill(color, shape) {
    return background(['accented', 'vibrant'].includes(widgetRenderingMode) ? 'clear' : color, shape);
  }

  function renderText(text, { size, weight = 'bold', color = colors.text, maxLines = 1 }) {
    const modifiers = [
      font({ size, weight, design: 'rounded' }),
      foregroundStyle(color),
      lineLimit(maxLines),
      multilineTextAlignment('leading'),
    ];
    return <Text modifiers={modifiers}>{text}</Text>;
  }

  // The extension applies the modifiers of a Text twice, so the padding is on a stack.
  function renderBadge(text, tone) {
    const fill = createFill(colors[`${tone}Fill`], shapes.capsule());
    return (
      <HStack modifiers={[padding({ horizontal: 7, vertical: 3 }), fill, layoutPriority(1)]}>
        {renderText(text, { size: 11, color: colors[tone] })}
      </HStack>
    );
  }

  function renderRow(row) {
    return (
      <HStack key={row.id} spacing={5}>
        {renderText(row.emoji, { size: 18 })}
        {renderText(row.name, { size: 14, weight: 'semibold' })}
        <Spacer minLength={0} />
        {renderBadge(row.daysLeftText, row.tone)}
      </HStack>
    );
  }

  const streakFill = createFill(colors.successFill, shapes.roundedRectangle({ cornerRadius: 16 }));
  const flameColor = entry.isDayCounted ? colors.warningGraphic : colors.secondaryText;

  return (
    <HStack spacing={12} modifiers={[padding({ all: 12 }), containerBackground(colors.surface, 'widget')]}>
      <Link destination={entry.streakUrl}>
        <VStack spacing={0} modifiers={[frame({ width: 92 }), streakFill]}>
          <Spacer minLength={0} />
          <Image systemName={entry.isDayCounted ? 'flame.fill' : 'flame'} size={22} color={flameColor} />
          {renderText(entry.streakText, { size: 30, weight: 'heavy' })}
          {renderText(entry.streakLabel, { size: 12, color: colors.secondaryText })}
          <HStack spacing={3} modifiers={[padding({ top: 6 })]}>
            <Image systemName="snowflake" size={11} color={colors.info} />
            {renderText(entry.freezeText, { size: 11, color: colors.info })}
          </HStack>
          <Spacer minLength={0} />
        </VStack>
      </Link>
      <Link destination={entry.pantryUrl}>
        <VStack alignment="leading" spacing={7} modifiers={[padding({ top: 4 })]}>
          <HStack>
            {renderText(entry.heading, { size: 15, weight: 'heavy' })}
            <Spacer />
            {entry.expiredText !== '' && renderBadge(entry.expiredText, 'danger')}
          </HStack>
          {entry.rows.map(renderRow)}
          {entry.rows.length === 0 &&
            renderText(entry.emptyText, { size: 13, weight: 'medium', color: colors.secondaryText, maxLines: 3 })}
          <Spacer minLength={0} />
        </VStack>
      </Link>
    </HStack>
  );
}
