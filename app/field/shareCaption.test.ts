import {createShareCaption} from '@skyperch/app/field/shareCaption';
import {DEFAULT_VIEW} from '@skyperch/domain/views/catalog';

const SCAN_TIME = '2027-05-06T20:31:17Z';
const SUBJECT = {satellite: 'west' as const, view: DEFAULT_VIEW, panes: [{productId: 'c13', layers: []}], parallax: false};

test('names the satellite and the product', () => {
  expect(createShareCaption(SUBJECT).title).toBe('GOES-West · Clean IR');
});

test('gives the scan time in UTC', () => {
  expect(createShareCaption(SUBJECT).formatTimeLine(SCAN_TIME)).toBe('2027-05-06 20:31 UTC');
});

test('says when parallax correction is on', () => {
  expect(createShareCaption({...SUBJECT, parallax: true}).formatTimeLine(SCAN_TIME)).toBe('2027-05-06 20:31 UTC · Parallax corrected');
});

test('names the product of each pane when there are several', () => {
  const panes = [...SUBJECT.panes, {productId: 'c02', layers: []}];
  expect(createShareCaption({...SUBJECT, panes})).toMatchObject({title: 'GOES-West · CONUS', paneNames: ['Clean IR', 'Red Visible']});
});
