import { area, line } from 'd3-shape';
import { type ReactNode, useId } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import type { ColorName } from '@/constants/colors';
import { useColors } from '../theme';
import type { Plot, Point } from './chartLayout';

interface MarkProps {
  plot: Plot;
  /** In the units of the axes' values, not in pixels. */
  points: readonly Point[];
  color: ColorName;
}

interface ChartLineProps extends MarkProps {
  width?: number;
  pattern?: keyof typeof DASH_ARRAYS;
}

const DASH_ARRAYS = { solid: undefined, dashed: [6, 5], dotted: [3, 4] };
const FLAT_OPACITIES = [0.08, 0.08];
const FADING_OPACITIES = [0.24, 0.01];

export function ChartLine({
  plot,
  points,
  color,
  width = 3,
  pattern = 'solid',
}: ChartLineProps): ReactNode {
  const colors = useColors();
  const createPath = line<Point>(
    ({ x }) => plot.xScale(x),
    ({ y }) => plot.yScale(y),
  );
  return (
    <Path
      d={createPath(points) ?? ''}
      fill="none"
      stroke={colors[color]}
      strokeWidth={width}
      strokeDasharray={DASH_ARRAYS[pattern]}
      strokeLinejoin="round"
    />
  );
}

/** Tints the area between `points` and zero. */
export function ChartArea({
  plot,
  points,
  color,
  isFading = false,
}: MarkProps & { isFading?: boolean }): ReactNode {
  const colors = useColors();
  const gradientId = useId();
  const createPath = area<Point>(
    ({ x }) => plot.xScale(x),
    plot.yScale(0),
    ({ y }) => plot.yScale(y),
  );
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          {(isFading ? FADING_OPACITIES : FLAT_OPACITIES).map((opacity, offset) => (
            <Stop key={offset} offset={offset} stopColor={colors[color]} stopOpacity={opacity} />
          ))}
        </LinearGradient>
      </Defs>
      <Path d={createPath(points) ?? ''} fill={`url(#${gradientId})`} />
    </>
  );
}

export function ChartPoints({
  plot,
  points,
  color,
  radius,
  isFilled = false,
}: MarkProps & { radius: number; isFilled?: boolean }): ReactNode {
  const colors = useColors();
  return points.map(({ x, y }, index) => (
    <Circle
      key={index}
      cx={plot.xScale(x)}
      cy={plot.yScale(y)}
      r={radius}
      fill={colors[isFilled ? color : 'surface']}
      stroke={colors[isFilled ? 'surface' : color]}
      strokeWidth={isFilled ? 2 : radius / 2}
    />
  ));
}
