import { Modal } from 'react-native';

/** A see-through window over the app, for a sheet or a dialog. Escape and Android's back close it. */
export function Overlay({ title, onClose, children }) {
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
