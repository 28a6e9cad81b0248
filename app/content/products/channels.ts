import type {ProductTexts} from '@skyperch/app/content/products/productText';

export const CHANNEL_TEXTS: ProductTexts = {
  c01: {
    goodFor: 'Smoke, haze and thin dust',
    about: 'Fine particles scatter blue light strongly, so smoke and haze show here before they do in other channels. They stand out most when the sun is low.',
    aliases: 'aerosol',
  },
  c02: {
    goodFor: 'The sharpest look at cumulus, boundaries and storm tops',
    about:
      'Reflected sunlight in the finest detail that the imager has. Thick cloud and snow are bright, and water is dark. A low sun casts shadows that reveal overshooting tops.',
    aliases: 'convection outflow fog',
  },
  c03: {
    goodFor: 'Vegetation, burn scars and flooding',
    about: 'Living plants are bright just beyond red light and water is nearly black, so shorelines, floods and fresh burn scars have sharp edges.',
    aliases: 'near infrared',
  },
  c04: {
    goodFor: 'Thin cirrus and contrails',
    about: 'Water vapor absorbs this light before it reaches the ground, which leaves only high cloud lit. In very dry air, mountains and low cloud can show through.',
    aliases: 'near infrared',
  },
  c05: {
    goodFor: 'Telling snow and ice cloud from water cloud',
    about: 'Ice absorbs this light and droplets reflect it. Snow cover and frozen cloud tops are dark, and liquid cloud is bright. Very hot fires glow here even at night.',
    aliases: 'near infrared glaciation',
  },
  c06: {
    goodFor: 'Droplet and crystal size, and very hot fires',
    about: 'Cloud made of small particles is brighter than cloud made of large ones, and snow is dark. Intense fires glow here even at night.',
    aliases: 'near infrared',
  },
  c07: {
    goodFor: 'Fire hot spots, and low cloud at night',
    about:
      'So sensitive to heat that a fire much smaller than a pixel stands out. By day, reflected sunlight makes cloud and bare ground read warmer than they are. The coldest tops look speckled.',
    aliases: 'infrared window wildfire fog',
  },
  c08: {
    goodFor: 'Jet streams, troughs and ridges',
    about: 'The temperature of the moisture near 350 hPa. Cold means moist air or cloud high up. Warm means dry, often sinking air, through which the imager sees deeper.',
    aliases: 'infrared wv moisture turbulence',
  },
  c09: {
    goodFor: 'Shortwaves, dry slots and mid-level moisture',
    about: 'The temperature of the moisture near 450 hPa. Cold means moist air or cloud, and warm means dry air. Loop it to follow the swirls that set off storms.',
    aliases: 'infrared wv vorticity',
  },
  c10: {
    goodFor: 'Dry layers aloft and mountain waves',
    about: 'The temperature of the moisture near 600 hPa. Warm plumes trace dry air spreading off high ground, and ripples downwind of mountains warn of turbulence.',
    aliases: 'infrared wv moisture turbulence',
  },
  c11: {
    goodFor: 'Cloud phase, dust and volcanic gas',
    about: 'Much like Clean IR, but ice, droplets, dust and sulfur dioxide each absorb differently here. Those small differences drive the Dust and Ash composites.',
    aliases: 'infrared',
  },
  c12: {
    goodFor: 'Ozone-rich air near the tropopause',
    about: 'Ozone makes the ground and most cloud read colder than in Clean IR, more so toward the edge of the disk. Air Mass shows the same signal more clearly.',
    aliases: 'infrared stratosphere',
  },
  c13: {
    goodFor: 'Storm and hurricane strength, day or night',
    about:
      'The temperature of cloud tops and the ground, with the least interference from moisture. Colder tops are higher, and tops that cool quickly mark a strengthening updraft.',
    aliases: 'infrared longwave window convection tropical dvorak',
  },
  c14: {
    goodFor: 'Cloud-top temperature and heavy rain',
    about: 'The traditional infrared picture: colder tops are higher. Moisture makes the ground read slightly cooler than it does in Clean IR.',
    aliases: 'infrared window hurricane dvorak',
  },
  c15: {
    goodFor: 'Low-level moisture and thin cirrus',
    about: 'Moisture absorbs more here than in the other window channels, so humid air and thin cirrus read cooler than they do in Clean IR. Split Window shows that difference.',
    aliases: 'infrared longwave window',
  },
  c16: {
    goodFor: 'High cloud and its height',
    about: 'Carbon dioxide veils the lowest air, so the ground and low cloud look cool and muted while high cloud keeps its contrast.',
    aliases: 'infrared longwave co2',
  },
};
