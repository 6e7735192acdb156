export const LOGO_SIZE = 100;

/** Returns the path of a plate seen edge-on, centred vertically, with corners of radius 3. */
function createPlatePath(left: number, width: number, height: number): string {
  const top = (LOGO_SIZE - height) / 2;
  return (
    `M${left + 3} ${top}h${width - 6}a3 3 0 0 1 3 3v${height - 6}a3 3 0 0 1-3 3` +
    `h${6 - width}a3 3 0 0 1-3-3v${6 - height}a3 3 0 0 1 3-3Z`
  );
}

const STAR =
  'M50 7C52.5 36 56 45 77 47V53C56 55 52.5 64 50 93C47.5 64 44 55 23 53V47C44 45 47.5 36 50 7Z';

/** A lodestar whose horizontal points are the bar of a loaded barbell. */
export const LOGO_PATH = [
  createPlatePath(0, 8, 30),
  createPlatePath(10.5, 10, 50),
  STAR,
  createPlatePath(79.5, 10, 50),
  createPlatePath(92, 8, 30),
].join('');
