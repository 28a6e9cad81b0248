import type {FromPage} from '@skyperch/map/messages/fromPage';
import {toPageSchema, type ToPage} from '@skyperch/map/messages/toPage';

declare global {
  interface Window {
    ReactNativeWebView?: {postMessage: (text: string) => void};
  }
}

export type Send = (message: FromPage) => void;

export function sendToApp(message: FromPage): void {
  const text = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
  else window.parent.postMessage(text, '*');
}

export function listenToApp(receive: (message: ToPage) => void): void {
  function handleMessage({source, data}: MessageEvent<unknown>): void {
    // A WebView's messages have no source. In a browser, only the window that holds the frame is the app.
    if ((source === null || source === window.parent) && typeof data === 'string') receive(toPageSchema.parse(JSON.parse(data)));
  }
  // Android's WebView dispatches on the document, without bubbling, so only a capturing listener hears every host.
  window.addEventListener('message', handleMessage, {capture: true});
}

/** Drops a message that equals the previous message of the same type. */
export function deduplicateMessages(send: Send): Send {
  const lastSent = new Map<string, string>();
  return message => {
    const text = JSON.stringify(message);
    if (lastSent.get(message.type) === text) return;
    lastSent.set(message.type, text);
    send(message);
  };
}
