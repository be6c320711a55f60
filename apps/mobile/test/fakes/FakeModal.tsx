import { useEffect, useEffectEvent } from 'react';
import { type ModalProps, Platform, View } from 'react-native';

/** React Native's own Jest mock emits no event. This one emits those of the native view. */
export function FakeModal({ visible = true, onShow, onDismiss, ...viewProps }: ModalProps) {
  const emitShow = useEffectEvent(() => onShow?.(undefined as never));
  const emitDismiss = useEffectEvent(() => {
    if (Platform.OS === 'ios') onDismiss?.();
  });

  useEffect(() => {
    if (!visible) return;
    emitShow();
    return () => emitDismiss();
  }, [visible]);

  return visible ? <View {...viewProps} /> : null;
}
