import {createMapLink} from '@skyperch/app/map/mapLink';
import {MAP_LABEL} from '@skyperch/app/platform/mapHost/mapHost';
import {WebViewHost} from '@skyperch/app/platform/mapHost/WebViewHost';
import {createLog} from '@skyperch/app/utils/log';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';

// react-native-webview needs its native module at import and ships no jest mock. Each instance records the messages posted to it.
jest.mock('react-native-webview', () => {
  const {useImperativeHandle, useState} = jest.requireActual('react');
  const {View} = jest.requireActual('react-native');
  return {
    WebView: ({ref, ...props}) => {
      const [postedMessages] = useState([]);
      useImperativeHandle(ref, () => ({postMessage: text => postedMessages.push(JSON.parse(text))}));
      return <View {...props} postedMessages={postedMessages} />;
    },
  };
});

const TERMINATION_EVENT = Platform.select({ios: 'contentProcessDidTerminate', android: 'renderProcessGone'});

let map;

const getWebView = () => screen.getByLabelText(MAP_LABEL);
const emitFromPage = message => fireEvent(getWebView(), 'message', {nativeEvent: {data: JSON.stringify(message)}});

beforeEach(() => {
  map = createMapLink(createLog('fatal'));
  map.state.setState({satellite: 'east', fps: 6});
  render(<WebViewHost onPort={map.attach} onMessage={map.receive} />);
});

test('nothing is posted before the page is ready', () => {
  map.state.setState({fps: 10});

  expect(getWebView().props.postedMessages).toEqual([]);
});

test('a ready page receives the full state, then only changed fields', () => {
  emitFromPage({type: 'ready'});
  map.state.setState({fps: 10});

  expect(getWebView().props.postedMessages).toEqual([
    {type: 'state', state: {satellite: 'east', fps: 6}},
    {type: 'state', state: {fps: 10}},
  ]);
});

test('only page messages that match the schema reach listeners', () => {
  const listener = jest.fn();
  map.on('requestTile', listener);
  emitFromPage({type: 'requestTile', url: 42});
  emitFromPage({type: 'requestTile', url: '/tiles/a'});

  expect(listener.mock.calls).toEqual([[{type: 'requestTile', url: '/tiles/a'}]]);
});

test('a terminated WebView is replaced by one that receives the current state', () => {
  emitFromPage({type: 'ready'});
  map.state.setState({fps: 10});
  fireEvent(getWebView(), TERMINATION_EVENT);
  emitFromPage({type: 'ready'});

  expect(getWebView().props.postedMessages).toEqual([{type: 'state', state: {satellite: 'east', fps: 10}}]);
});

test('the WebView refuses to navigate away from the bundled page', () => {
  const {onShouldStartLoadWithRequest} = getWebView().props;

  expect(['about:blank', 'http://127.0.0.1:0/'].map(url => onShouldStartLoadWithRequest({url}))).toEqual([true, false]);
});
