import { useIsFocused } from '@react-navigation/native';
import { Overlay } from './Overlay';
import { SheetPanel } from './SheetPanel';

/**
 * A bottom sheet, open while it is mounted and its screen has the focus.
 * Props: title, subtitle, onClose, footer, children, isFlush (no side padding, for rows) and isScrollable.
 */
export function Sheet(props) {
  const isFocused = useIsFocused();
  if (!isFocused) {
    return null;
  }

  return (
    <Overlay>
      <SheetPanel {...props} />
    </Overlay>
  );
}
