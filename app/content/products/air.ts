import type {ProductTexts} from '@skyperch/app/content/products/productText';

export const AIR_TEXTS: ProductTexts = {
  'air-mass': {
    goodFor: 'Jet streaks, dry intrusions and deepening lows',
    about:
      'Ozone and moisture set polar air apart from tropical air. Red wrapping into a low is stratospheric air, a sign that it may deepen. The edge of the disk always looks blue or violet.',
    key: [
      ['#3c8228', 'Tropical', 'Warm air that is moist aloft'],
      ['#503c96', 'Polar', 'Cold, ozone-rich air'],
      ['#aa3c28', 'Dry, sinking', 'Dry air sinking from the stratosphere near a jet'],
      ['#f0ebe1', 'Cloud', 'Thick high cloud'],
      ['#78781e', 'Warm, dry', 'Warm air that is dry aloft'],
      ['#c8a078', 'Mid cloud', 'Mid-level cloud'],
    ],
    aliases: 'airmass stream front cyclone vorticity',
  },
  'air-mass-tropical': {
    goodFor: 'Dry air and the tallest towers near hurricanes',
    about: 'Air Mass tuned for the high tropopause of the tropics. Cold tops keep their detail instead of all turning white, and clear air is darker.',
    key: [
      ['#faebfa', 'Tallest tops', 'The highest, coldest storm tops'],
      ['#e68cc8', 'High cloud', 'Thick high cloud'],
      ['#821414', 'Dry air', 'Dry air aloft'],
      ['#321450', 'Moist air', 'Moist air aloft'],
    ],
    aliases: 'airmass',
  },
  'simple-water-vapor': {
    goodFor: 'Moisture by layer, and atmospheric rivers',
    about: 'Moisture high up is green and moisture lower down is blue, so you can see how deep a plume is. It says little about the air nearest the ground.',
    key: [
      ['#1eb464', 'Moist high', 'Moisture at upper levels'],
      ['#1e5ad2', 'Moist low', 'Moisture at middle and lower levels'],
      ['#0a1428', 'Dry', 'Dry air through a deep layer'],
      ['#f5f5fa', 'Cloud', 'Thick high cloud'],
      ['#b478d2', 'Lower cloud', 'Low or mid-level cloud under drier air'],
    ],
    aliases: 'wv jet stream',
  },
  'differential-water-vapor': {
    goodFor: 'How deep dry air runs in troughs and dry slots',
    about: 'Compares the upper and lower water vapor channels. Orange brightens as dry air deepens, and blue-gray means that moisture lies over it.',
    key: [
      ['#e68228', 'Very dry', 'Dry air at upper and middle levels'],
      ['#5a7896', 'Moist high', 'Moist air above a drier layer'],
      ['#aaa096', 'Moist', 'Deep moisture or mid-level cloud'],
      ['#f0f0f0', 'Cloud', 'Thick high cloud'],
    ],
    aliases: 'wv moisture',
  },
};
