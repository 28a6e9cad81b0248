import {type Runtime, createRuntime} from '@skyperch/app/runtime';
import {FIRST_LAUNCH} from '@skyperch/app/stores/viewerStore';
import {saveFavorite} from '@skyperch/app/sync/favoriteActions';
import {getReplica} from '@skyperch/app/sync/recordRepository';
import {listRecords} from '@skyperch/app/sync/replica';
import {pressText} from '@skyperch/dev-app/testing/press';
import {createTestSession, launchSignedInApp} from '@skyperch/dev-app/testing/testAccount';
import {createTestDevice} from '@skyperch/dev-app/testing/testDevice';
import {createTestMapPage} from '@skyperch/dev-app/testing/testMapPage';
import {createTestServices} from '@skyperch/dev-app/testing/testServices';
import type {RecordKind} from '@skyperch/domain/sync/records';
import type {Tier} from '@skyperch/domain/tiers';
import type {ViewerState} from '@skyperch/domain/viewerState';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {randomUUID} from 'expo-crypto';
import {State} from 'react-native-gesture-handler';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';

// jest-expo's mock of the native module returns undefined from randomUUID.
jest.mock('expo-crypto', () => ({randomUUID: jest.requireActual('node:crypto').randomUUID}));

const CUSTOMIZED_STATE: ViewerState = {
  satellite: 'west',
  viewId: 'custom',
  bbox: [-124, 36, -118, 40],
  productId: 'c13',
  colorTable: 'dvorak',
  layers: [{layerId: 'model-contours', visible: true, opacity: 0.4, order: 7, variable: 'height', level: 500}],
  center: {lat: 37.123, lon: -121.456},
  zoom: 7.89,
  loopFrames: 60,
  loopHours: 12,
  paneLayout: 2,
  otherPanes: [{productId: 'c09', colorTable: 'gray', layers: []}],
  parallax: true,
};

async function launchWithFavorites(tier: Tier, names: string[]) {
  const app = await launchSignedInApp(tier);
  await act(async () => names.forEach(name => saveFavorite(app, name)));
  await pressText('Favorites');
  return app;
}

function listStoredRecords<Kind extends RecordKind>({records, account}: Runtime, kind: Kind) {
  return listRecords(getReplica(records.store.getState(), account.statusStore.getState().user!.id), kind);
}

describe('Favorites', () => {
  test.each([false, true])('opening a favorite restores the full state (centerIsLocation: %s)', async centerIsLocation => {
    const {viewer} = await launchWithFavorites('pro', []);
    await act(async () => viewer.restore(CUSTOMIZED_STATE, centerIsLocation));
    await pressText('Add');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Bay Area');
    await pressText('Save');
    await act(async () => viewer.restore(FIRST_LAUNCH));

    await pressText('Bay Area');

    expect(viewer.choices.getState()).toMatchObject({...CUSTOMIZED_STATE, fitted: false, centerIsLocation});
  });

  test('the synced record omits a camera that is centered on the device location', async () => {
    const app = await createRuntime(createTestServices());
    app.account.signIn(createTestSession('pro'));
    app.viewer.restore(CUSTOMIZED_STATE, true);

    saveFavorite(app, 'Home');

    expect(listStoredRecords(app, 'favorites')).toMatchObject([{center: {lat: 38, lon: -121}, zoom: FIRST_LAUNCH.zoom, fitted: true}]);
  });

  test('a favorite can be renamed', async () => {
    await launchWithFavorites('free', ['Plains']);
    fireEvent.press(screen.getByLabelText('Options for Plains'));
    await pressText('Rename');
    fireEvent.changeText(screen.getByLabelText('Name'), ' Dryline ');
    await pressText('Save');

    expect(await screen.findByText('Dryline')).toBeOnTheScreen();
  });

  test('a favorite can be deleted', async () => {
    await launchWithFavorites('free', ['Plains']);
    fireEvent.press(screen.getByLabelText('Options for Plains'));
    await pressText('Delete');
    await pressText('Delete favorite');

    expect(await screen.findByText('No favorites yet')).toBeVisible();
  });

  test('after a downgrade, the user picks the active favorite', async () => {
    const app = await launchWithFavorites('pro', ['Plains', 'Gulf']);
    await app.setTier('free');

    await pressText('Gulf');
    await pressText('Make active');

    expect(screen.getAllByTestId('favorite-card')[0]).toHaveTextContent(/Gulf.*Active/);
  });

  test('Add resumes after the user subscribes on the Paywall', async () => {
    const app = await launchWithFavorites('free', ['Plains']);
    await pressText('Add');
    await screen.findByText('The free plan keeps 1 favorite. Pro keeps 25.');

    await app.setTier('pro');

    expect(await screen.findByText('Add a favorite')).toBeOnTheScreen();
  });

  test('Add shows an error to a Pro user with 25 favorites', async () => {
    await launchWithFavorites(
      'pro',
      Array.from({length: 25}, (_, index) => `Favorite ${index}`),
    );

    await pressText('Add');

    expect(await screen.findByText(/^You have 25 favorites/)).toBeOnTheScreen();
  });
});

test('the View picker folds a long list of regions', async () => {
  const {records} = await launchSignedInApp('pro');
  act(() => {
    for (let index = 0; index < 13; index++) records.addRecord('regions', {id: randomUUID(), name: `Region ${index}`, bbox: [-103, 34, -93, 40]});
  });
  await pressText('CONUS');
  expect(screen.queryByText('Region 12')).toBeNull();

  await pressText('Saved regions');

  expect(screen.getByText('Region 12')).toBeVisible();
});

test('the View picker sorts numbers in region names by value', async () => {
  const {records} = await launchSignedInApp('pro');
  act(() => {
    for (const name of ['Day 10', 'Day 2']) records.addRecord('regions', {id: randomUUID(), name, bbox: [-103, 34, -93, 40]});
  });

  await pressText('CONUS');

  expect(screen.getAllByText(/^Day \d+$/)[0]).toHaveTextContent('Day 2');
});

describe('Region editor', () => {
  async function openEditor() {
    const mapPage = createTestMapPage();
    const app = await launchSignedInApp('free', {device: createTestDevice({MapHost: mapPage.MapHost})});
    await pressText('CONUS');
    await pressText('Draw a custom region');
    return {app, mapPage};
  }

  test('a free user saves the dragged rectangle as a region', async () => {
    const {app, mapPage} = await openEditor();
    const dragEvents = [
      {state: State.BEGAN, x: 40, y: 100},
      {state: State.ACTIVE, x: 60, y: 120},
      {state: State.END, x: 240, y: 220},
    ];
    act(() => fireGestureHandler(getByGestureTestId('draw-rectangle'), dragEvents));
    const {requestId, points} = mapPage.received.find(message => message.type === 'unproject')!;
    const positions = points.map(([x, y]) => ({lat: 45 - y / 20, lon: -105 + x / 20}));
    await act(async () => mapPage.emit({type: 'unprojected', requestId, positions}));

    fireEvent.changeText(screen.getByLabelText('Name'), 'Red River');
    await pressText('Save region');

    expect(listStoredRecords(app, 'regions')).toMatchObject([{name: 'Red River', bbox: [-103, 34, -93, 40]}]);
  });

  test('saving requires a name and a rectangle', async () => {
    await openEditor();

    await pressText('Save region');

    expect(await screen.findByText('Enter a name')).toBeVisible();
    expect(screen.getByText('Drag a rectangle on the map first.')).toBeVisible();
  });
});
