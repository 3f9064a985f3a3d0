import { AppText } from './AppText';
import { Column } from './Column';

/** Shows a control with its label above it, and its error or hint below it. */
export function FieldFrame({ label, error, hint, style, children }) {
  return (
    <Column gap="xs" style={style}>
      {Boolean(label) && (
        <AppText variant="label" color="secondaryText">
          {label}
        </AppText>
      )}
      {children}
      {Boolean(error) && (
        <AppText role="alert" variant="caption" color="danger">
          {error}
        </AppText>
      )}
      {Boolean(hint) && !error && (
        <AppText variant="caption" color="secondaryText">
          {hint}
        </AppText>
      )}
    </Column>
  );
}
