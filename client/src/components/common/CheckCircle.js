import { Icon } from './Icon';

/** The mark of a checkable row. The row itself carries the role and the state. */
export function CheckCircle({ isChecked, size = 26 }) {
  return (
    <Icon
      name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
      size={size}
      color={isChecked ? 'primary' : 'secondaryText'}
    />
  );
}
