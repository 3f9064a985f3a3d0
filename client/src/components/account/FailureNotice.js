import { View } from 'react-native';
import { Notice } from '../common/Notice';

/** Shows and announces the failure of useAccountRequest. Its text is limited in size to fit in a fixed footer. */
export function FailureNotice({ failure }) {
  if (!failure) {
    return null;
  }
  return (
    <View role="alert" aria-live="assertive">
      <Notice tone="danger" message={failure.message} maxScale={1.4} />
    </View>
  );
}
