/** Temperature is red and dewpoint green, as on every forecast office's skew-T. */
export const CHART_COLORS = {
  temperature: '#FF6B6B',
  dewpoint: '#5FD97A',
  parcel: '#F2F5FA',
  cape: '#FF4D6D5C',
  cin: '#40A9FF99',
  grid: '#25344E',
  freezingLine: '#3F7FB8',
  dryAdiabat: '#5A4733',
  moistAdiabat: '#23524C',
  mixingLine: '#5E9156',
  terrain: '#3B3129',
  terrainEdge: '#A68B70',
  contourLine: '#0A122066',
  /** From the lowest layer up. */
  hodographLayers: ['#F06BDA', '#FF6B6B', '#5FD97A', '#FFD666'],
} as const;
