import { useFlashListContext } from '@shopify/flash-list';
import { View } from 'react-native';

/** Drops a layout event that arrives after the data has shrunk below index, because FlashList throws on it. */
export function VirtualListCell({ index, onLayout, ...viewProps }) {
  const { getRef } = useFlashListContext();

  function reportLayout(event) {
    if (getRef()?.getLayout(index)) {
      onLayout(event);
    }
  }

  return <View onLayout={reportLayout} {...viewProps} />;
}
