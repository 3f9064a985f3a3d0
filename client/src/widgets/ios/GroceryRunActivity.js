import { HStack, Image, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import { activityBackgroundTint, font, foregroundStyle, lineLimit, padding, tint } from '@expo/ui/swift-ui/modifiers';

/** The props are those of buildRunContent, with ACTIVITY_COLORS as colors. */
export function GroceryRunActivity({ title, body, progressText, checkedCount, lineCount, colors }) {
  'widget';

  function renderText(text, { size, weight = 'bold', color = colors.text, maxLines = 1 }) {
    return (
      <Text modifiers={[font({ size, weight, design: 'rounded' }), foregroundStyle(color), lineLimit(maxLines)]}>
        {text}
      </Text>
    );
  }

  const remainingCount = lineCount - checkedCount;
  const symbolName = remainingCount > 0 ? 'cart.fill' : 'checkmark.circle.fill';
  const icon = <Image systemName={symbolName} size={18} color={colors.accent} />;
  const count = renderText(remainingCount, { size: 16, color: colors.accent });
  const details = (
    <VStack alignment="leading" spacing={8}>
      {renderText(body, { size: 15, weight: 'medium', maxLines: 2 })}
      <ProgressView value={lineCount > 0 ? checkedCount / lineCount : 1} modifiers={[tint(colors.accent)]} />
    </VStack>
  );

  return {
    banner: (
      <VStack
        alignment="leading"
        spacing={8}
        modifiers={[padding({ all: 16 }), activityBackgroundTint(colors.background)]}
      >
        <HStack spacing={8}>
          {icon}
          {renderText(title, { size: 20 })}
          <Spacer />
          {renderText(progressText, { size: 13, weight: 'medium', color: colors.secondaryText })}
        </HStack>
        {details}
      </VStack>
    ),
    compactLeading: icon,
    compactTrailing: count,
    minimal: count,
    expandedLeading: <HStack modifiers={[padding({ all: 8 })]}>{icon}</HStack>,
    expandedCenter: renderText(title, { size: 17 }),
    expandedTrailing: (
      <HStack modifiers={[padding({ all: 8 })]}>
        {renderText(`${checkedCount}/${lineCount}`, { size: 16, color: colors.accent })}
      </HStack>
    ),
    expandedBottom: <HStack modifiers={[padding({ horizontal: 8 })]}>{details}</HStack>,
  };
}
