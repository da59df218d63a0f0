import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { noticeDismissed } from '@/utils/store/noticeSlice';

import { useAppDispatch, useAppSelector } from './storeHooks';
import { Toast } from './Toast';

/** Clears the tab bar and the footer buttons of a stack screen. */
const FOOTER_CLEARANCE = 56;

export function NoticeToast(): ReactNode {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const message = useAppSelector((state) => state.notice.message);
  if (!message) return null;

  return (
    <Toast
      message={message}
      bottomOffset={insets.bottom + FOOTER_CLEARANCE}
      onDismiss={() => dispatch(noticeDismissed())}
    />
  );
}
