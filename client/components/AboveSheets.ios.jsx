import { FullWindowOverlay } from 'react-native-screens';

export function AboveSheets({ children }) {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}
