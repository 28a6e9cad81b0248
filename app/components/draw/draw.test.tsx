import {DRAWING_COLORS} from '@skyperch/app/theme/drawingColors';
import {launchFieldApp, type FieldApp} from '@skyperch/dev-app/testing/launchFieldApp';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {State} from 'react-native-gesture-handler';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';

let app: FieldApp;

beforeEach(async () => {
  app = await launchFieldApp();
  fireEvent.press(screen.getByLabelText('Draw'));
});

/** Drags through three points, and answers the unproject request with `toPosition`. */
async function drawStroke(toPosition = ([x, y]: [number, number]): LatLon | null => ({lat: y, lon: x})) {
  act(() =>
    fireGestureHandler(getByGestureTestId('stroke'), [
      {state: State.BEGAN, x: 10, y: 20},
      {state: State.ACTIVE, x: 11, y: 20},
      {state: State.ACTIVE, x: 30, y: 60},
      {state: State.END, x: 50, y: 40},
    ]),
  );
  const {requestId, points} = app.getSentMessages('unproject').at(-1)!;
  await app.emitPageEvent({type: 'unprojected', requestId, positions: points.map(toPosition)});
}

/** Gesture Handler applies new callbacks asynchronously after a render. */
async function selectOption(label: string) {
  fireEvent.press(screen.getByLabelText(label));
  await act(() => new Promise(resolve => setImmediate(resolve)));
}

async function openTextDialog() {
  await selectOption('Text');
  await app.emitPageEvent({type: 'tap', position: {lat: 35, lon: -97}, pane: 0, features: []});
}

test('stores a freehand stroke as latitude and longitude', async () => {
  await drawStroke();
  expect(app.page.state.drawings).toMatchObject([
    {
      type: 'free',
      points: [
        [20, 10],
        [60, 30],
        [40, 50],
      ],
    },
  ]);
});

test.each([
  ['Line', 'line'],
  ['Arrow', 'arrow'],
])('the %s tool keeps only the two ends', async (label, type) => {
  await selectOption(label);
  await drawStroke();
  expect(app.page.state.drawings).toMatchObject([
    {
      type,
      points: [
        [20, 10],
        [40, 50],
      ],
    },
  ]);
});

test('draws in the selected color', async () => {
  await selectOption('Cyan');
  await drawStroke();
  expect(app.page.state.drawings).toMatchObject([{color: DRAWING_COLORS.Cyan}]);
});

test('explains a stroke that is off the Earth', async () => {
  await drawStroke(() => null);
  expect(screen.getByText(/Keep the stroke on the Earth/)).toBeOnTheScreen();
  expect(app.page.state.drawings).toBeUndefined();
});

test('Undo removes only the last drawing', async () => {
  await drawStroke();
  const expected = app.page.state.drawings;
  await drawStroke();
  fireEvent.press(screen.getByLabelText('Undo'));
  expect(app.page.state.drawings).toEqual(expected);
});

test('Undo restores cleared drawings', async () => {
  await drawStroke();
  fireEvent.press(screen.getByLabelText('Clear drawings'));
  expect(app.page.state.drawings).toHaveLength(0);
  fireEvent.press(screen.getByLabelText('Undo'));
  expect(app.page.state.drawings).toHaveLength(1);
});

test('keeps drawings after Done and a change of view', async () => {
  await drawStroke();
  fireEvent.press(screen.getByText('Done'));
  await act(async () => app.viewer.chooseView('disk'));
  await waitFor(() => expect(app.page.state.loops?.[0][0].viewId).toBe('disk'));
  expect(app.page.state.drawings).toHaveLength(1);
});

test('puts trimmed text at the tapped position', async () => {
  await openTextDialog();
  fireEvent.changeText(screen.getByLabelText('Label'), '  Hook echo ');
  fireEvent.press(screen.getByText('Add'));
  await waitFor(() => expect(app.page.state.drawings).toMatchObject([{type: 'text', text: 'Hook echo', points: [[35, -97]]}]));
});

test('rejects blank text', async () => {
  await openTextDialog();
  fireEvent.press(screen.getByText('Add'));
  expect(await screen.findByText('Enter the text to put on the map.')).toBeOnTheScreen();
});

test('keeps typed text when the dialog is cancelled', async () => {
  await openTextDialog();
  fireEvent.changeText(screen.getByLabelText('Label'), 'Dryline');
  fireEvent.press(screen.getByText('Cancel'));
  await openTextDialog();
  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Dryline');
});

test('announces its toast to screen readers', async () => {
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  await drawStroke(() => null);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(expect.stringContaining('Keep the stroke on the Earth'));
});

test('drops the dialog’s title to fit the text field above a landscape keyboard', async () => {
  await openTextDialog();
  fireEvent(screen.getByText('Add text'), 'layout', {nativeEvent: {layout: {width: 844, height: 181}}});
  expect(screen.queryByText('Add text')).toBeNull();
  expect(screen.getByLabelText('Label')).toBeOnTheScreen();
});
