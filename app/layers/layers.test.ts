import {matchPictures} from '@skyperch/app/layers/frameFeatures';
import {listActiveLayers, moveLayerState} from '@skyperch/app/layers/layerStates';
import {listCardSubjects} from '@skyperch/app/layers/selection';

const createState = (layerId, order, overrides = {}) => ({layerId, order, visible: true, opacity: 1, ...overrides});
const listLayerIds = states => listActiveLayers(states).map(({layer}) => layer.id);

describe('listActiveLayers', () => {
  test('omits hidden and unknown layers', () => {
    expect(listLayerIds([createState('fires', 1), createState('watches', 2, {visible: false}), createState('future-layer', 3)])).toEqual(['fires']);
  });

  test('drops the stored level for a variable that has none', () => {
    expect(listActiveLayers([createState('model-shaded', 1, {variable: 'cape', level: 500})])[0].level).toBeUndefined();
  });
});

describe('moveLayerState', () => {
  test.each([[[550, 250, 120]], [[0, 0, 0]]])('moves the bottom layer to the top with orders %j', orders => {
    const states = ['warnings', 'watches', 'fires'].map((layerId, index) => createState(layerId, orders[index]));

    expect(listLayerIds(moveLayerState(states, 2, 0))).toEqual(['fires', 'warnings', 'watches']);
  });
});

describe('matchPictures', () => {
  const toTime = clockTime => `2027-05-06T${clockTime}Z`;
  const frames = ['20:20', '20:25', '20:30'].map(clockTime => ({scanTime: toTime(clockTime)}));
  const earlier = {validFrom: toTime('20:24'), validTo: toTime('20:32'), properties: {kind: 'picture', tileUrlTemplate: 'earlier'}};
  const latest = {validFrom: toTime('20:32'), validTo: null, properties: {kind: 'picture', tileUrlTemplate: 'latest'}};

  test('gives each archive frame the picture of its scan time, or none', () => {
    expect(matchPictures([earlier, latest], frames)).toEqual({[toTime('20:25')]: earlier.properties, [toTime('20:30')]: earlier.properties});
  });

  test('gives the newest live frame the present picture', () => {
    expect(matchPictures([earlier, latest], frames, Date.parse(toTime('20:34')))[toTime('20:30')]).toBe(latest.properties);
  });
});

test('listCardSubjects keeps only the topmost of nested outlook areas and of their hatching', () => {
  const activeLayers = listActiveLayers([createState('outlook-day1', 1)]);
  const createArea = (id, intensityGroup) => ({layerId: 'outlook-day1', id, properties: {kind: 'outlook', intensityGroup}});
  const features = [createArea('CIG2', 2), createArea('CIG1', 1), createArea('15%'), createArea('5%')];

  const subjects = listCardSubjects(activeLayers, [{layer: activeLayers[0].layer, reply: {features}}], features);

  expect(subjects.map(({feature}) => feature.id)).toEqual(['CIG2', '15%']);
});
