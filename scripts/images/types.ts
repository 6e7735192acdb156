export interface SvgImage {
  /** The PNG's path, relative to client/assets. */
  fileName: string;
  /** The PNG's width and height, in pixels. */
  size: number;
  svg: string;
}
