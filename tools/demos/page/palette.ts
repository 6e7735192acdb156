/** `stage` and `primaryMuscle` are the app's `overlay` and `overlayAccent`, fixed in both themes. */
export const PALETTE = {
  stage: '#1F2A3D',
  floor: '#3A4A66',
  shadow: '#080C16',
  skin: '#E2E6EC',
  shorts: '#66758F',
  primaryMuscle: '#10B981',
  secondaryMuscle: '#8FDDBE',
  steel: '#B4BECE',
  weight: '#5E6E8A',
  frame: '#6F7F9B',
  padding: '#44526D',
  wall: '#465673',
  band: '#38BDF8',
};
