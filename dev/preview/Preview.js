import { App } from '@thyme-left/client/src/App';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { DevPanel } from '../panel/DevPanel';

const WIDE_WINDOW_WIDTH = 760;

/** A narrow window shows only the app. A wide one shows it at phone size, beside the dev panel. */
export function Preview({ controls }) {
  const services = useStore(controls.store, (state) => state.services);
  const isWide = useWindowDimensions().width >= WIDE_WINDOW_WIDTH;

  return (
    <View style={[styles.page, isWide && styles.widePage]}>
      <View style={isWide ? styles.phone : styles.fullWindow}>
        {services && <App services={services} onReady={controls.reportReady} />}
      </View>
      {isWide && <View style={styles.panel}>{services && <DevPanel controls={controls} services={services} />}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  widePage: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
    padding: 12,
    backgroundColor: '#D9DED9',
  },
  fullWindow: { flex: 1, overflow: 'clip' },
  phone: {
    width: 390,
    height: '100%',
    maxHeight: 844,
    overflow: 'clip',
    borderRadius: 28,
    backgroundColor: '#EFF7EE',
    boxShadow: '0 12px 40px rgba(0, 0, 0, 0.18)',
  },
  panel: { width: 320, height: '100%', maxHeight: 844 },
});
