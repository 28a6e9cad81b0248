import type {ProductTexts} from '@skyperch/app/content/products/productText';

export const EVERYDAY_TEXTS: ProductTexts = {
  'true-color': {
    goodFor: 'Cloud, smoke and dust as the eye would see them',
    about:
      'Natural color by day, with green estimated because the imager has no green channel. After dark, cloud comes from infrared and lies over a fixed map of city lights, which does not show outages.',
    key: [
      ['#f4f4f4', 'Cloud', 'Cloud or snow by day, and middle or high cloud at night'],
      ['#8cbffa', 'Night low cloud', 'Fog and low cloud at night'],
      ['#ffc266', 'City lights', 'City lights at night'],
      ['#9aa3ab', 'Smoke', 'Smoke or haze by day'],
      ['#c2a377', 'Dust', 'Dust or bare ground by day'],
    ],
    aliases: 'geocolor natural visible',
  },
  'day-cloud-phase-distinction': {
    goodFor: 'Catching cumulus as it freezes and becomes a storm',
    about: 'Growing cumulus turns from cyan to green as its top freezes, then to yellow as it towers. The first lightning often follows soon after the green.',
    key: [
      ['#50d2e6', 'Water', 'Low cloud made of droplets'],
      ['#6fdc6a', 'Freezing', 'Cloud tops that are turning to ice'],
      ['#f5dc4a', 'Thick ice', 'Deep cloud with a frozen top'],
      ['#e0603a', 'Cirrus', 'Thin high cloud'],
      ['#2fbf33', 'Snow', 'Snow on the ground, which stays still in a loop'],
      ['#0f2f80', 'Land', 'Clear land'],
    ],
    aliases: 'dcpd convection initiation glaciation type',
  },
  'night-microphysics': {
    goodFor: 'Fog, low cloud and cloud layers after dark',
    about: 'Sorts cloud by height, thickness and phase. Colors lean toward yellow-green in cold weather, and sunlight washes them out from sunrise on.',
    key: [
      ['#b4d2cd', 'Fog', 'Fog, grayer where it is thin'],
      ['#b9f5c8', 'Low cloud', 'Low cloud made of droplets'],
      ['#b9965a', 'Mid cloud', 'Thick mid-level cloud'],
      ['#a81408', 'High cloud', 'Thick high cloud, speckled yellow where coldest'],
      ['#1e0a50', 'Cirrus', 'Thin high cloud'],
      ['#aa64c8', 'Clear', 'Clear ground or sea'],
    ],
    aliases: 'nighttime stratus aviation ceiling',
  },
  'day-night-microphysics': {
    goodFor: 'Following fog and storms through sunrise and sunset',
    about: 'Day Cloud Phase Distinction where the sun is up and Night Microphysics where it is down. The same cloud changes color as twilight passes over it.',
    key: [
      ['#82e6d7', 'Low cloud', 'Fog and low cloud: cyan by day, pale green at night'],
      ['#f5dc4a', 'Ice by day', 'Deep cloud with a frozen top, by day'],
      ['#a81408', 'Ice at night', 'Deep cloud with a frozen top, at night'],
      ['#6fdc6a', 'Freezing', 'Freezing tops or snow cover, by day'],
      ['#aa64c8', 'Clear', 'Clear ground or sea, at night'],
    ],
    aliases: 'combo blend stratus',
  },
  'day-land-cloud': {
    goodFor: 'Snow and ice cloud against green land',
    about: 'Close to natural color, except that everything frozen is cyan. Loop it to tell snow, which stays put, from ice cloud.',
    key: [
      ['#55d2dc', 'Ice or snow', 'Ice cloud, snow cover or sea ice'],
      ['#c8cdcd', 'Water cloud', 'Low cloud made of droplets'],
      ['#3c7823', 'Plants', 'Green vegetation'],
      ['#826446', 'Bare', 'Bare or dormant ground'],
      ['#050a14', 'Water', 'Open water'],
    ],
    aliases: 'natural color',
  },
};
