import { StyleSheet, View } from 'react-native';
import { useStoreValue } from '../../hooks/useStoreValue';

/** Shows children with the open overlays above them. Screen readers reach only the top layer. */
export function OverlayHost({ children }) {
  const overlays = Object.entries(useStoreValue('overlays', (state) => state.elementById));

  return (
    <>
      <View aria-hidden={overlays.length > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      {overlays.map(([id, element], index) => (
        <View key={id} aria-hidden={index < overlays.length - 1} collapsable={false} style={StyleSheet.absoluteFill}>
          {element}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
