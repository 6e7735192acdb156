import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';

interface FakeBottomSheetModalProps {
  children: ReactNode;
  onDismiss?: () => void;
  ref: Ref<{ present(): void; dismiss(): void }>;
}

/** Renders its content only while presented. The library's own mock always renders it. */
export function FakeBottomSheetModal({ children, onDismiss, ref }: FakeBottomSheetModalProps) {
  const [isPresented, setIsPresented] = useState(false);

  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss() {
      setIsPresented(false);
      onDismiss?.();
    },
  }));

  return isPresented ? children : null;
}
