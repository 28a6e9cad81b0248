export interface AnalysisTerm {
  title: string;
  text: string;
}

export const ANALYSIS_TERMS = {
  brightnessTemperature: {
    title: 'Brightness temperature',
    text: 'The temperature that the infrared energy reaching the satellite corresponds to. For thick cloud it is close to the temperature of the cloud top. It is read from the nearest pixel of NOAA’s file, never from the colors on screen.',
  },
  reflectance: {
    title: 'Reflectance',
    text: 'How bright the pixel is, compared with a white surface under an overhead sun. It falls as the sun gets lower and is near zero at night. It is read from the nearest pixel of NOAA’s file, never from the colors on screen.',
  },
  cloudTop: {
    title: 'Cloud-top height',
    text: 'An estimate: the height above sea level at which the air is as cold as the pixel on channel 13. It uses the RAP model, or a standard atmosphere outside it. Thin cirrus reads too low, and inversions can mislead it. An overshooting top is colder than the tropopause and marks a strong updraft. Don’t use it for flight planning.',
  },
  skewT: {
    title: 'Skew-T chart',
    text: 'A RAP model profile, not a balloon. Isotherms lean right, with 0 and −20 °C dashed in blue. Dry adiabats are brown, moist adiabats teal, and mixing ratio lines dotted green, in g/kg. The parcel’s path and the dotted red line show virtual temperature, which accounts for moisture. Tap the chart, or hold and drag, to read a level. AGL means above ground level.',
  },
  parcel: {
    title: 'Parcel',
    text: 'The air that is lifted. Surface starts at 2 m. Mixed layer averages the lowest 100 hPa and suits afternoon storms. Most unstable is the most buoyant air in the lowest 300 hPa and suits elevated storms.',
  },
  cape: {title: 'CAPE', text: 'Convective available potential energy: the fuel for an updraft. About 1,000 J/kg is moderate, 2,500 is strong and 4,000 is extreme.'},
  cin: {
    title: 'CIN',
    text: 'Convective inhibition, or the cap: the energy that air needs to reach its level of free convection. Storms often break through −50 J/kg, and seldom through −200.',
  },
  lcl: {title: 'LCL', text: 'Lifting condensation level: the height above ground at which lifted air forms a cloud base. Bases below about 1,000 m (3,300 ft) favor tornadoes.'},
  lfc: {title: 'LFC', text: 'Level of free convection: the height above ground from which lifted air is warmer than its surroundings and keeps rising by itself.'},
  el: {title: 'EL', text: 'Equilibrium level: the height above ground at which rising air stops being buoyant. The anvil spreads out near it.'},
  precipitableWater: {title: 'Precipitable water', text: 'The depth of water if all the vapor in the column condensed. More than about 40 mm (1.6 in) favors heavy rain.'},
  shear: {
    title: 'Shear',
    text: 'The difference between the wind at the ground and at the top of the layer. Supercells usually need 35 to 40 kt from 0 to 6 km. More than 20 kt from 0 to 1 km favors tornadoes.',
  },
  helicity: {
    title: 'Helicity',
    text: 'Storm-relative helicity: the spin that a right-moving supercell draws in. More than about 100 m²/s² from 0 to 1 km, or 250 from 0 to 3 km, raises the tornado threat.',
  },
  stormMotion: {title: 'Right mover', text: 'The expected motion of a right-moving supercell, by the Bunkers method. The hodograph marks it RM.'},
  hodograph: {
    title: 'Hodograph',
    text: 'The tip of the wind vector from the ground to 9 km. A long line means strong shear, and a clockwise curve favors right-moving supercells. The shaded area is the helicity from 0 to 3 km. The blue dot is the level that you picked on the skew-T.',
  },
  crossSection: {
    title: 'Cross-section',
    text: 'The RAP model along the great circle from A to B, over the model’s terrain. Theta, or potential temperature, shows fronts and stable layers as tightly packed bands. Theta-e adds moisture: where it falls with height, the air is potentially unstable. Negative vertical velocity is rising air. Touch the chart to mark that place on the map.',
  },
  coolingRate: {
    title: 'Cooling rate',
    text: 'The chart shows the coldest pixel within the radius on each scan, in °C. The rate compares the scan on screen with the one about 15 minutes before it. Cooling of 4 to 8 °C per 15 minutes suggests growing cumulus, and more suggests a strong updraft. An × marks a scan with no value.',
  },
  stormTrack: {
    title: 'Storm track',
    text: 'Skyperch finds the coldest pixel near your tap on channel 13, then matches the cloud pattern around it from scan to scan. This is the motion of the cloud top, which can differ from that of the radar echo. When no match is certain, the track ends rather than jumping to another storm.',
  },
} satisfies Record<string, AnalysisTerm>;
