import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useRuntime } from './useRuntime';

/** Pulls other members' changes every few seconds while the screen has the focus. */
export function useLiveSync() {
  const { account } = useRuntime().stores;

  useFocusEffect(
    useCallback(() => {
      account.setState(({ liveScreenCount }) => ({ liveScreenCount: liveScreenCount + 1 }));
      return () => account.setState(({ liveScreenCount }) => ({ liveScreenCount: liveScreenCount - 1 }));
    }, [account]),
  );
}
