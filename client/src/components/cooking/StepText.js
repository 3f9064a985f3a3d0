import { Fragment } from 'react';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from '../common/AppText';

const MAX_FULL_SIZE_LENGTH = 130;
const SPACE_BEFORE_UNIT = / (?=\S+$)/;
const RANGE_DASH = /[-–]/;
const WORD_JOINER = '\u2060';
const NO_BREAK_SPACE = '\u00a0';

/** The text of a step with its durations highlighted. A long step or a narrow phone gets a smaller size. */
export function StepText({ step: { text, durations } }) {
  const { isNarrow } = useLayout();
  const variant = isNarrow || text.length > MAX_FULL_SIZE_LENGTH ? 'compactStep' : 'step';

  return (
    <AppText variant={variant}>
      {durations.map(({ startIndex, endIndex }, index) => (
        <Fragment key={startIndex}>
          {text.slice(durations[index - 1]?.endIndex, startIndex)}
          <AppText variant={variant} color="primary">
            {preventLineBreaks(text.slice(startIndex, endIndex))}
          </AppText>
        </Fragment>
      ))}
      {text.slice(durations.at(-1)?.endIndex)}
    </AppText>
  );
}

/** Keeps a range and its unit, such as "10–12 minutes", on one line. */
function preventLineBreaks(durationText) {
  return durationText.replace(SPACE_BEFORE_UNIT, NO_BREAK_SPACE).replace(RANGE_DASH, (dash) => dash + WORD_JOINER);
}
