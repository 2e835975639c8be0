import { toApp, toPage } from '#rules/bridge.js';

const isFramed = window.parent !== window;

export function tellApp(type, fields) {
  const message = toApp.write(type, fields);
  if (isFramed) window.parent.postMessage(message, window.location.origin);
  else window.ReactNativeWebView?.postMessage(message);
}

// A web view's own messages come from no window. Any that another page posts name their sender.
const isFromApp = ({ source, origin }) =>
  isFramed
    ? source === window.parent && origin === window.location.origin
    : source === null && Boolean(window.ReactNativeWebView);

/** Hands each of the app's messages to `handlers[type]`. */
export function listenToApp(handlers) {
  function receive(event) {
    const message = isFromApp(event) && toPage.read(event.data);
    if (message) handlers[message.type](message);
  }
  // Android dispatches on the document, without bubbling.
  window.addEventListener('message', receive, { capture: true });
}
