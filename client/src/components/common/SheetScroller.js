import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useScrollToFocusedInput } from '../../hooks/useScrollToFocusedInput';
import { createStylesHook } from '../../hooks/useTheme';

// Layout rounds the two heights separately.
const ROUNDING_TOLERANCE = 1;

/** The scrolling body of a sheet. Dividers separate it from the header and the footer while its content overflows. */
export function SheetScroller({ hasFooter, contentStyle, children }) {
  const styles = useStyles();
  const scrollRef = useScrollToFocusedInput();
  const heightsRef = useRef({ viewport: Infinity, content: 0 });
  const [isOverflowing, setIsOverflowing] = useState(false);

  function updateHeights(heights) {
    const { viewport, content } = Object.assign(heightsRef.current, heights);
    setIsOverflowing(content > viewport + ROUNDING_TOLERANCE);
  }

  const divider = <View style={[styles.divider, !isOverflowing && styles.hidden]} />;

  return (
    <>
      {divider}
      <ScrollView
        ref={scrollRef}
        focusable
        keyboardShouldPersistTaps="handled"
        onLayout={(event) => updateHeights({ viewport: event.nativeEvent.layout.height })}
        onContentSizeChange={(width, height) => updateHeights({ content: height })}
        style={styles.scroller}
        contentContainerStyle={contentStyle}
      >
        {children}
      </ScrollView>
      {hasFooter && divider}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  scroller: { flexGrow: 0 },
  divider: { height: 1, backgroundColor: colors.border },
  hidden: { opacity: 0 },
}));
