import { FlatList } from 'react-native';

/**
 * A FlatList that is safe to type in. By default Android detaches a row that the keyboard pushes
 * out of view, which takes the focus from its text box and closes its sheet.
 */
export function List(props) {
  return <FlatList removeClippedSubviews={false} keyboardShouldPersistTaps="handled" {...props} />;
}
