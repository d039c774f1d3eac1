import { Modal } from 'react-native'

// Covers the app while mounted. It holds the keyboard focus, gives it back afterwards, and closes on Escape.
export const ModalLayer = ({ label, onClose, children }) => (
  <Modal transparent aria-label={label} onRequestClose={onClose}>{children}</Modal>
)
