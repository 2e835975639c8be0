import { StyleSheet } from 'react-native';
import NATIVE_STYLES from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes';

const CSS_ONLY_VALUE = /^(fixed|sticky|grid|block|calc\(.*|[\d.]+(px|r?em|v[hw]))$/;

function ownFaults({ type, props, children }, holders) {
  const swallowsTaps = (holder) =>
    holder.type === 'RCTScrollView' && !holder.props.keyboardShouldPersistTaps;
  return [
    ...(type === 'Text' ? [] : (children ?? []))
      .filter((child) => typeof child === 'string')
      .map((text) => `"${text}" is outside a Text`),
    ...Object.entries(StyleSheet.flatten(props.style) ?? {})
      .filter(([name, value]) => !(name in NATIVE_STYLES) || CSS_ONLY_VALUE.test(value))
      .map(([name, value]) => `${name}: ${value} is a browser's style`),
    ...Object.entries(props.accessibilityState ?? {})
      .filter(([, value]) => ![true, false, undefined].includes(value))
      .map(([name, value]) => `The state ${name} is ${value}, where a boolean is needed`),
    ...(type === 'TextInput' && holders.some(swallowsTaps)
      ? [`Beside ${props['aria-label']}, a first tap only closes the keyboard`]
      : []),
    ...(type === 'TextInput' && holders.some((holder) => holder.props.removeClippedSubviews)
      ? [`Android detaches ${props['aria-label']} if the keyboard pushes its row out of view`]
      : []),
  ];
}

/** What a phone would get wrong in `screen.toJSON()`, though browsers and Jest let it pass. */
export const phoneFaults = (tree, holders = []) =>
  [tree ?? []]
    .flat()
    .filter((view) => view.type)
    .flatMap((view) => [
      ...ownFaults(view, holders),
      ...phoneFaults(view.children, [...holders, view]),
    ]);
