import { HStack, Image, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  labelsHidden,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  tint,
} from '@expo/ui/swift-ui/modifiers';

/**
 * The props are those of buildTimerContent, with ACTIVITY_COLORS as colors.
 * The activity becomes stale when its first timer ends, which renders it again while the app is suspended.
 */
export function CookingTimerActivity({ timers, overflowText, pausedText, endedText, colors }, { isStale }) {
  'widget';

  function hasEnded(timer) {
    return isStale && timer === timers[0];
  }

  function renderText(text, size, color = colors.text) {
    return (
      <Text modifiers={[font({ size, weight: 'semibold', design: 'rounded' }), foregroundStyle(color), lineLimit(1)]}>
        {text}
      </Text>
    );
  }

  function renderIcon(timer) {
    const activeSymbolName = timer.isPaused ? 'pause.circle.fill' : 'timer';
    return <Image systemName={hasEnded(timer) ? 'bell.fill' : activeSymbolName} size={18} color={colors.accent} />;
  }

  function getInterval(timer) {
    return { lower: new Date(timer.startsAtMs), upper: new Date(timer.endsAtMs) };
  }

  // A Text with a timerInterval takes all the available width unless it has a frame.
  function renderCountdown(timer, { size, width }) {
    const modifiers = [
      font({ size, weight: 'bold', design: 'rounded' }),
      monospacedDigit(),
      foregroundStyle(hasEnded(timer) ? colors.warning : colors.accent),
      lineLimit(1),
      minimumScaleFactor(0.5),
      multilineTextAlignment('trailing'),
      frame({ width, alignment: 'trailing' }),
    ];
    if (timer.isPaused || hasEnded(timer)) {
      return <Text modifiers={modifiers}>{timer.isPaused ? timer.remainingText : endedText}</Text>;
    }
    return <Text timerInterval={getInterval(timer)} countsDown modifiers={modifiers} />;
  }

  function renderProgress(timer) {
    const modifiers = [labelsHidden(), tint(colors.accent)];
    if (timer.isPaused) {
      return <ProgressView value={timer.remainingShare} modifiers={modifiers} />;
    }
    return <ProgressView timerInterval={getInterval(timer)} countsDown modifiers={modifiers} />;
  }

  function renderRow(timer) {
    return (
      <HStack key={timer.id} spacing={8}>
        {renderIcon(timer)}
        {renderText(timer.label, 17)}
        {timer.isPaused && renderText(pausedText, 13, colors.secondaryText)}
        <Spacer />
        {renderCountdown(timer, timers.length === 1 ? { size: 36, width: 140 } : { size: 22, width: 100 })}
      </HStack>
    );
  }

  const nextTimer = timers.find((timer) => !timer.isPaused && !hasEnded(timer)) ?? timers[0];

  return {
    banner: (
      <VStack
        alignment="leading"
        spacing={6}
        modifiers={[padding({ all: 16 }), activityBackgroundTint(colors.background)]}
      >
        {timers.map(renderRow)}
        {timers.length === 1 && renderProgress(nextTimer)}
        {overflowText && renderText(overflowText, 13, colors.secondaryText)}
      </VStack>
    ),
    compactLeading: renderIcon(nextTimer),
    compactTrailing: renderCountdown(nextTimer, { size: 15, width: 48 }),
    minimal: renderCountdown(nextTimer, { size: 11, width: 30 }),
    expandedLeading: <HStack modifiers={[padding({ all: 8 })]}>{renderIcon(nextTimer)}</HStack>,
    expandedCenter: renderText(nextTimer.label, 17),
    expandedTrailing: renderCountdown(nextTimer, { size: 26, width: 90 }),
    expandedBottom: (
      <VStack spacing={4} modifiers={[padding({ horizontal: 8 })]}>
        {renderProgress(nextTimer)}
        {timers.filter((timer) => timer !== nextTimer).map(renderRow)}
      </VStack>
    ),
  };
}
