import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import { originOf } from '#rules/meetingLinks.js';

// The list matches by prefix and opens what it rejects in a browser, so `staysPut` decides instead.
const ANY_ORIGIN = ['*'];

/**
 * A page that fills its parent and cannot leave its origin. Only with `onMessage` does it get a
 * bridge, which `ref.postMessage(text)` answers on.
 */
export function MeetingFrame({ ref, url, title, mayCapture, onMessage, onLoad, onFailure }) {
  const isOwn = (address) => originOf(address) === originOf(url);
  const staysPut = (request) =>
    isOwn(request.url) ||
    // iOS also asks about the frames inside a linked platform's page.
    (!onMessage && request.isTopFrame === false && /^(https|about):/.test(request.url));

  return (
    <WebView
      ref={ref}
      source={{ uri: url }}
      aria-label={title}
      style={styles.frame}
      originWhitelist={ANY_ORIGIN}
      onShouldStartLoadWithRequest={staysPut}
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      mediaCapturePermissionGrantType={mayCapture ? 'grantIfSameHostElseDeny' : 'deny'}
      automaticallyAdjustContentInsets={false}
      scrollEnabled={!onMessage}
      bounces={false}
      onMessage={
        onMessage && (({ nativeEvent }) => isOwn(nativeEvent.url) && onMessage(nativeEvent.data))
      }
      onLoad={onLoad}
      onError={onFailure}
      onHttpError={onFailure}
      onRenderProcessGone={onFailure}
      onContentProcessDidTerminate={onFailure}
      renderError={() => null}
    />
  );
}

const styles = StyleSheet.create({ frame: { backgroundColor: 'transparent' } });
