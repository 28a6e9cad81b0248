import type {ProductTexts} from '@skyperch/app/content/products/productText';

export const CLOUD_TEXTS: ProductTexts = {
  'night-fog': {
    goodFor: 'A quick check for fog and stratus after dark',
    about:
      'Channel 13 minus channel 7. Cloud made of droplets is positive and shows blue, and thin ice cloud is negative and dark. It cannot tell whether the cloud touches the ground, and desert can pass for fog.',
    aliases: 'difference low cloud aviation',
  },
  'day-snow-fog': {
    goodFor: 'Telling fog and low cloud from snow cover',
    about: 'Snow and fog are both white to the eye, but only droplets reflect shortwave infrared. Here snow turns red and fog stays pale. Dense forest can hide snow.',
    key: [
      ['#d7e1dc', 'Fog', 'Fog or low cloud made of droplets'],
      ['#dc5a46', 'Snow', 'Snow on the ground'],
      ['#e696d2', 'Ice cloud', 'Cloud with a frozen top'],
      ['#6e9b6e', 'Land', 'Snow-free land'],
    ],
    aliases: 'stratus winter aviation',
  },
  'day-cloud-phase': {
    goodFor: 'Ice or water, and particle size, at the cloud top',
    about: 'Two near-infrared channels separate ice from water whatever the size of the particles. Paler shades mean smaller ones.',
    key: [
      ['#f0e1cd', 'Small drops', 'Water cloud with small droplets'],
      ['#d791c8', 'Large drops', 'Water cloud with large droplets'],
      ['#4682e6', 'Ice', 'Thick ice cloud with large crystals'],
      ['#96d2f0', 'Fine ice', 'Thick ice cloud with small crystals'],
      ['#2332b4', 'Snow', 'Snow cover or sea ice'],
      ['#8c6428', 'Land', 'Clear land'],
    ],
    aliases: 'glaciation icing',
  },
  'day-cloud-type': {
    goodFor: 'Very thin cirrus, and the layers beneath it',
    about: 'The cirrus channel paints high cloud red, even where it is too thin to see otherwise. In very dry air, high ground and low cloud take on red too.',
    key: [
      ['#dc3c3c', 'Cirrus', 'Thin high cloud'],
      ['#fadc50', 'Thick ice', 'Thick high cloud'],
      ['#46c8e6', 'Low cloud', 'Low cloud made of droplets'],
      ['#32be32', 'Snow', 'Snow on the ground'],
      ['#142d82', 'Land', 'Clear land'],
    ],
    aliases: 'contrails',
  },
  'day-microphysics': {
    goodFor: 'Droplet size in fog, drizzle and storm tops',
    about:
      'Combines thickness, particle size and temperature. Low cloud that turns pink has large drops and may be drizzling, and a storm top that turns orange has small ice from a strong updraft.',
    key: [
      ['#bec3aa', 'Small drops', 'Fog or low cloud with small droplets'],
      ['#c878a0', 'Large drops', 'Water cloud with large droplets'],
      ['#e63c1e', 'Ice', 'Thick ice cloud with large crystals'],
      ['#f08c1e', 'Fine ice', 'Thick ice cloud with small crystals'],
      ['#dc3c82', 'Snow', 'Snow on the ground'],
      ['#466ec8', 'Land', 'Clear land'],
    ],
    aliases: 'convection',
  },
  'night-microphysics-tropical': {
    goodFor: 'Fog and low cloud on warm, humid nights',
    about: 'Night Microphysics tuned for warm, moist air, which weakens the signal of low cloud. Outside the tropics, cold clear ground can pass for cloud.',
    key: [
      ['#aff5d2', 'Low cloud', 'Fog or warm low cloud'],
      ['#bedc28', 'Mid cloud', 'Cooler cloud made of droplets'],
      ['#b40f05', 'High cloud', 'Thick high cloud, speckled yellow where coldest'],
      ['#1e0a3c', 'Cirrus', 'Thin high cloud'],
      ['#968cd7', 'Clear', 'Warm, clear ground or sea'],
    ],
    aliases: 'nighttime stratus',
  },
  '24-hour-microphysics': {
    goodFor: 'Low cloud and fog in the same colors all day',
    about: 'Uses no reflected sunlight, so a loop runs through dawn and dusk unchanged. Fog is fainter than it is in Night Microphysics.',
    key: [
      ['#b4aa78', 'Low cloud', 'Fog or low cloud'],
      ['#b47828', 'Mid cloud', 'Thick mid-level cloud'],
      ['#aa1405', 'High cloud', 'Thick ice cloud'],
      ['#140a28', 'Cirrus', 'Thin high cloud'],
      ['#8ca5d2', 'Clear', 'Clear ground or sea'],
    ],
    aliases: 'stratus',
  },
};
