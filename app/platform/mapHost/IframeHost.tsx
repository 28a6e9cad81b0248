import {MAP_LABEL, type MapHostProps} from '@skyperch/app/platform/mapHost/mapHost';
import {MAP_PAGE_HTML} from '@skyperch/map/page';
import {useEffect, useRef, type ReactNode} from 'react';

export function IframeHost({onPort, onMessage}: MapHostProps): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    function passOn({source, data}: MessageEvent<unknown>): void {
      if (source === frame.current?.contentWindow && typeof data === 'string') onMessage(data);
    }
    // A sandboxed page has no origin to address.
    onPort({postMessage: text => frame.current?.contentWindow?.postMessage(text, '*')});
    window.addEventListener('message', passOn);
    return () => window.removeEventListener('message', passOn);
  }, [onPort, onMessage]);

  // view-shot's web build clones the document with html2canvas, which would start a second map page.
  return <iframe data-html2canvas-ignore ref={frame} title={MAP_LABEL} sandbox="allow-scripts" srcDoc={MAP_PAGE_HTML} style={{width: '100%', height: '100%', border: 0}} />;
}
