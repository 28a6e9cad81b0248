import {MAP_LABEL, type MapHostProps} from '@skyperch/app/platform/mapHost/mapHost';
import {COLORS} from '@skyperch/app/theme/colors';
import {MAP_PAGE_HTML} from '@skyperch/map/page';
import {useState, type ReactNode} from 'react';
import {WebView, type WebViewMessageEvent} from 'react-native-webview';

const SOURCE = {html: MAP_PAGE_HTML};
const ANY_ORIGIN = ['*'];

const isThePageItself = ({url}: {url: string}): boolean => url === 'about:blank';

export function WebViewHost({onPort, onMessage}: MapHostProps): ReactNode {
  const [deaths, setDeaths] = useState(0);
  // Android cannot reuse a WebView whose process the system killed, so both platforms get a new one.
  const replaceWebView = (): void => setDeaths(deaths + 1);
  const passOn = ({nativeEvent}: WebViewMessageEvent): void => onMessage(nativeEvent.data);
  return (
    <WebView
      key={deaths}
      ref={onPort}
      accessibilityLabel={MAP_LABEL}
      source={SOURCE}
      originWhitelist={ANY_ORIGIN}
      onShouldStartLoadWithRequest={isThePageItself}
      onMessage={passOn}
      onContentProcessDidTerminate={replaceWebView}
      onRenderProcessGone={replaceWebView}
      style={{backgroundColor: COLORS.page}}
      scrollEnabled={false}
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      textZoom={100}
      allowsLinkPreview={false}
      // Otherwise iOS shows its text magnifier when a finger rests on a marker.
      textInteractionEnabled={false}
      automaticallyAdjustContentInsets={false}
    />
  );
}
