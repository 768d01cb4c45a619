import {curveLinearClosed, line} from 'd3-shape';
import type {ReactNode} from 'react';
import Svg, {G, Path} from 'react-native-svg';
import {TINT_OPACITY} from '../theme/colors';

const MIN_HEIGHT = 3;
const MAX_CORNER_RADIUS = 6;

interface BarShapeProps {
  width: number;
  height: number;
  baselineY: number;
  color: string;
}

/** A rectangle inset by the corner radius. Its round-joined stroke restores the size and rounds the corners. */
function BarShape({width, height, baselineY, color}: BarShapeProps): ReactNode {
  const radius = Math.min(MAX_CORNER_RADIUS, width / 3, height / 3);
  const [left, right] = [radius, width - radius];
  const [top, bottom] = [baselineY - height + radius, baselineY - radius];
  const path = line().curve(curveLinearClosed)([
    [left, bottom],
    [left, top],
    [right, top],
    [right, bottom],
  ]);
  return <Path d={path ?? ''} fill={color} stroke={color} strokeWidth={2 * radius} strokeLinejoin="round" />;
}

interface ChartBarProps {
  width: number;
  height: number;
  /** The height of a tinted bar behind the value. */
  targetHeight?: number;
  color: string;
}

/** A value of zero is drawn as a thin line, so that it differs from a week without a value. */
export function ChartBar({width, height, targetHeight = 0, color}: ChartBarProps): ReactNode {
  const valueHeight = Math.max(MIN_HEIGHT, height);
  const baselineY = Math.max(valueHeight, targetHeight);
  return (
    <Svg width={width} height={baselineY}>
      {targetHeight > valueHeight && (
        <G opacity={TINT_OPACITY}>
          <BarShape width={width} height={targetHeight} baselineY={baselineY} color={color} />
        </G>
      )}
      <BarShape width={width} height={valueHeight} baselineY={baselineY} color={color} />
    </Svg>
  );
}
