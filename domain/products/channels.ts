export const CHANNEL_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15, 16] as const;
export type Channel = (typeof CHANNEL_NUMBERS)[number];

interface ChannelFacts {
  nickname: string;
  /** In micrometers. */
  wavelength: number;
  /** A pixel's size below the satellite. */
  resolutionKm: number;
}

export const CHANNELS: Record<Channel, ChannelFacts> = {
  1: {nickname: 'Blue Visible', wavelength: 0.47, resolutionKm: 1},
  2: {nickname: 'Red Visible', wavelength: 0.64, resolutionKm: 0.5},
  3: {nickname: 'Veggie', wavelength: 0.86, resolutionKm: 1},
  4: {nickname: 'Cirrus', wavelength: 1.37, resolutionKm: 2},
  5: {nickname: 'Snow/Ice', wavelength: 1.6, resolutionKm: 1},
  6: {nickname: 'Cloud Particle Size', wavelength: 2.2, resolutionKm: 2},
  7: {nickname: 'Shortwave IR', wavelength: 3.9, resolutionKm: 2},
  8: {nickname: 'Upper Water Vapor', wavelength: 6.2, resolutionKm: 2},
  9: {nickname: 'Mid Water Vapor', wavelength: 6.9, resolutionKm: 2},
  10: {nickname: 'Lower Water Vapor', wavelength: 7.3, resolutionKm: 2},
  11: {nickname: 'Cloud-Top Phase', wavelength: 8.4, resolutionKm: 2},
  12: {nickname: 'Ozone', wavelength: 9.6, resolutionKm: 2},
  13: {nickname: 'Clean IR', wavelength: 10.3, resolutionKm: 2},
  14: {nickname: 'Longwave IR', wavelength: 11.2, resolutionKm: 2},
  15: {nickname: 'Dirty IR', wavelength: 12.3, resolutionKm: 2},
  16: {nickname: 'Carbon Dioxide', wavelength: 13.3, resolutionKm: 2},
};

/** Channels 1 to 6 measure reflected sunlight, in percent. The rest measure brightness temperature, in kelvin. */
export function isSolarChannel(channel: Channel): boolean {
  return channel <= 6;
}
