import type {ProductTexts} from '@skyperch/app/content/products/productText';

export const HAZARD_TEXTS: ProductTexts = {
  'fire-temperature': {
    goodFor: 'Finding fires and judging how fiercely they burn',
    about: 'A fire goes from red through yellow to white as it intensifies. Cloud hides fires and is itself invisible at night. Hot desert can look red in the afternoon.',
    key: [
      ['#f01e14', 'Fire', 'A small or cooler fire'],
      ['#ff961e', 'Hot', 'A hot fire'],
      ['#fff5b4', 'Intense', 'The most intense fires'],
      ['#2869aa', 'Cloud', 'Water cloud by day'],
      ['#0f5550', 'Ice cloud', 'Ice cloud by day'],
    ],
    aliases: 'wildfire hot spot',
  },
  'day-fire': {
    goodFor: 'Fires with their smoke and burn scars',
    about: 'Shows the heat of even small fires together with the plume and the ground already burned. Hot, dry land also turns reddish.',
    key: [
      ['#ff321e', 'Fire', 'An active fire'],
      ['#466e8c', 'Smoke', 'Smoke'],
      ['#5a281e', 'Burn scar', 'Burned ground'],
      ['#32c8c8', 'Cloud', 'Cloud or snow'],
      ['#28641e', 'Plants', 'Green vegetation'],
    ],
    aliases: 'wildfire hot spot',
  },
  'day-land-cloud-fire': {
    goodFor: 'Large fires and burn scars in near-natural color',
    about: 'Only intense fires glow at this wavelength, so warm ground raises no false alarms. Use Fire Temperature to find smaller ones.',
    key: [
      ['#f03c1e', 'Fire', 'An intense fire'],
      ['#465f78', 'Smoke', 'Smoke'],
      ['#46281e', 'Burn scar', 'Burned ground'],
      ['#78d2d2', 'Cloud', 'Cloud or snow'],
      ['#1e6419', 'Plants', 'Green vegetation'],
    ],
    aliases: 'wildfire',
  },
  dust: {
    goodFor: 'Blowing dust by day or night, and drylines',
    about:
      'Dust is magenta by day and more violet at night. Moist air near the ground is a deeper blue than dry air, which outlines a dryline. Thin dust over the sea is hard to see.',
    key: [
      ['#f050c8', 'Dust', 'Airborne dust'],
      ['#a01e0a', 'High cloud', 'Thick high cloud'],
      ['#140f19', 'Cirrus', 'Thin high cloud'],
      ['#9196fa', 'Ground', 'Warm, clear ground'],
      ['#b46e46', 'Mid cloud', 'Thick mid-level cloud'],
    ],
    aliases: 'sand haboob saharan',
  },
  'dust-color-blind': {
    goodFor: 'Blowing dust, without relying on red and green',
    about: 'The signals of the Dust composite, rearranged so that a plume is the brightest thing in view and differs from the ground along blue and yellow.',
    key: [
      ['#e6eba5', 'Dust', 'Airborne dust'],
      ['#f58c05', 'High cloud', 'Thick high cloud'],
      ['#f0143c', 'Cirrus', 'Thin high cloud'],
      ['#3264c8', 'Ground', 'Warm, clear ground'],
    ],
    aliases: 'cvd colorblind sand haboob',
  },
  'split-window': {
    goodFor: 'Dust, ash and pools of low-level moisture',
    about: 'Channel 13 minus channel 15. Dust and ash are negative and show tan or brown. In clear air, higher values mean more moisture, and thin cirrus is highest of all.',
    aliases: 'difference dryline volcano',
  },
  ash: {
    goodFor: 'Volcanic ash and gas, by day or night',
    about: 'Ash absorbs infrared the opposite way from ice, which sets a plume apart from ordinary cloud. Ash that is very thick or coated in ice can still pass for cloud.',
    key: [
      ['#f0466e', 'Ash', 'Volcanic ash'],
      ['#6ef064', 'Gas', 'Sulfur dioxide'],
      ['#f0e650', 'Both', 'Ash mixed with sulfur dioxide'],
      ['#a5640f', 'Cloud', 'Thick high cloud'],
      ['#0f1432', 'Cirrus', 'Thin high cloud'],
    ],
    aliases: 'volcano eruption aviation',
  },
  so2: {
    goodFor: 'Volcanic gas plumes and their rough height',
    about: 'Two channels absorb sulfur dioxide, and only one of them sees into the lowest air. A plume’s color therefore hints at its height.',
    key: [
      ['#f5782d', 'High gas', 'Sulfur dioxide high up, over a cold background'],
      ['#faf0a0', 'Over ground', 'Sulfur dioxide high up, over a warm background'],
      ['#50fab4', 'Low gas', 'Sulfur dioxide lower down, which desert can resemble'],
      ['#87820a', 'Cloud', 'Thick high cloud'],
      ['#05b4c8', 'Clear', 'Clear ground or sea'],
    ],
    aliases: 'volcano eruption emissions vog sulphur',
  },
  'blowing-snow': {
    goodFor: 'Ground blizzards under a clear sky',
    about: 'Wind-broken crystals reflect more than the snowpack beneath them. Look in a loop for faint streaks that run along the wind.',
    key: [
      ['#faa050', 'Blowing snow', 'Plumes of blowing snow'],
      ['#f5500f', 'Snow cover', 'Snow lying on the ground'],
      ['#f0f5c8', 'Cloud', 'Cloud'],
      ['#28c828', 'Bare', 'Snow-free ground'],
    ],
    aliases: 'winter whiteout',
  },
  'sea-spray': {
    goodFor: 'Gale-blown spray that can ice a ship',
    about: 'Stretches the darkest tones so that spray shows as a milky veil on clear sea. Land and cloud are washed out, and sun glint can pass for spray.',
    key: [
      ['#78a0aa', 'Spray', 'Sea spray and whitecaps'],
      ['#143c8c', 'Calm sea', 'Calmer sea'],
      ['#fafafa', 'Cloud or land', 'Cloud, ice or land'],
    ],
    aliases: 'marine freezing ocean wind',
  },
  'rocket-plume-day': {
    goodFor: 'Launches and their exhaust trails by day',
    about: 'A launch is a hot dot that lasts for only a few scans, so use a one-minute mesoscale view. The plume turns yellow or green as it climbs above the moist air.',
    key: [
      ['#ff3c28', 'Rocket', 'Hot exhaust low in the atmosphere'],
      ['#e6f03c', 'High plume', 'Hot exhaust and water vapor high up'],
      ['#1e28dc', 'Cloud', 'Cloud, or a trail that has cooled'],
      ['#5ab428', 'Dry air', 'Clear sky with dry air aloft'],
    ],
    aliases: 'space',
  },
  'rocket-plume-night': {
    goodFor: 'Launches and their exhaust trails after dark',
    about: 'Uses heat and water vapor alone, so it needs no sunlight. A launch lasts for only a few scans, so use a one-minute mesoscale view.',
    key: [
      ['#ff5a6e', 'Rocket', 'Hot exhaust low in the atmosphere'],
      ['#f0f5dc', 'High plume', 'Hot exhaust and water vapor high up'],
      ['#050f14', 'Cloud', 'High cloud'],
      ['#5a5582', 'Clear', 'Clear sky or low cloud'],
    ],
    aliases: 'space',
  },
};
