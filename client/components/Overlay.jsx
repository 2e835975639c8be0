import { Modal } from 'react-native';

import { useFocusReturn } from '@/hooks/useFocusReturn';

/** A see-through window over the app, for a sheet or a dialog. Escape and Android's back close it. */
export function Overlay({ title, onClose, children }) {
  useFocusReturn();
  return (
    <Modal
      transparent
      animationType="fade"
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
