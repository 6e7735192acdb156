/** The parts of react-native-svg that the body figure uses, as plain SVG elements for Node. */
import { createElement, type SVGProps } from 'react';

export function Path({ id, d }: SVGProps<SVGPathElement>) {
  return createElement('path', { id, d });
}

export default function Svg({ viewBox, width, height, children }: SVGProps<SVGSVGElement>) {
  return createElement('svg', { viewBox, width, height }, children);
}
