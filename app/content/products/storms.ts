import type {KeyEntry, ProductTexts} from '@skyperch/app/content/products/productText';

const CONVECTION_KEY: KeyEntry[] = [
  ['#fae628', 'Strong updraft', 'Small ice crystals, a sign of a strong updraft'],
  ['#dc2814', 'Mature top', 'Large ice crystals in a weaker or older storm'],
  ['#a03c8c', 'Cirrus', 'Thin high cloud'],
  ['#6e55a5', 'Low cloud', 'Low or mid-level water cloud'],
  ['#5a14d2', 'Clear', 'Clear ground or sea'],
];

export const STORM_TEXTS: ProductTexts = {
  sandwich: {
    goodFor: 'Storm-top texture and temperature in one picture',
    about:
      'Infrared color laid over the sharp visible picture wherever tops are colder than −25 °C. Overshooting tops show as cold bumps with shadows, and plumes stream from the strongest.',
    aliases: 'convection severe hurricane visible infrared',
  },
  'day-convection': {
    goodFor: 'Picking out the storms with the strongest updrafts',
    about: 'A fast updraft carries ice to the top before it can grow, and those small crystals show as yellow. Mountain-wave cloud and very cold tops can be yellow too.',
    key: CONVECTION_KEY,
    aliases: 'severe hail',
  },
  'day-convection-tropical': {
    goodFor: 'Strong updrafts in hurricanes and tropical storms',
    about: 'Day Convection with a higher bar for yellow, so that the very cold tops of the tropics do not all look severe.',
    key: CONVECTION_KEY,
  },
  'day-cloud-convection': {
    goodFor: 'Low cloud beneath high cloud, and wind shear',
    about: 'The visible picture tinted by height. In a loop, yellow and white layers that move apart reveal shear, and low inflow shows under thin anvil.',
    key: [
      ['#dcdc5a', 'Low cloud', 'Low or mid-level cloud, or snow cover'],
      ['#f0f0f5', 'Deep cloud', 'Thick cloud with a high, cold top'],
      ['#7882be', 'Cirrus', 'Thin high cloud'],
      ['#464637', 'Land', 'Clear land'],
    ],
    aliases: 'storm',
  },
  'day-ocean-cloud-convection': {
    goodFor: 'Storm towers and low swirls over the ocean',
    about: 'Cold tops are yellow against a blue sea and pale low cloud, which shows when a tropical storm’s center slips out from under its thunderstorms.',
    key: [
      ['#d2d246', 'Deep cloud', 'Thick cloud with a high, cold top'],
      ['#9696be', 'Low cloud', 'Warm low cloud'],
      ['#0a0abe', 'Sea', 'Clear sea'],
    ],
    aliases: 'hurricane tropical marine',
  },
  'overshooting-tops': {
    goodFor: 'Storm tops that punch into the stratosphere',
    about: 'Water vapor and ozone above the very highest tops are warmer than the cloud itself. That turns an overshoot white against the pink of its anvil.',
    key: [
      ['#f0ebdc', 'Overshoot', 'A top at or above the tropopause'],
      ['#c87896', 'Anvil', 'Thick high cloud'],
      ['#782843', 'Lower cloud', 'Thinner or lower ice cloud'],
      ['#050528', 'Clear', 'Low cloud or clear sky'],
    ],
    aliases: 'convection severe',
  },
};
