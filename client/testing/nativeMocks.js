jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** A view with the test id `web-view`. What the app sends to any page reaches `WebView.postMessage`. */
jest.mock('react-native-webview', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  const postMessage = jest.fn();
  function WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ postMessage }), []);
    return createElement('WebView', { testID: 'web-view', ...props });
  }
  return { WebView: Object.assign(WebView, { postMessage }) };
});
