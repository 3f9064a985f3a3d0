import { Circle, G, Line, Polygon } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import { ChartFrame } from './ChartFrame';

const MAX_DOT_RADIUS = 4.5;

/** Takes the props of ChartFrame. A null value is a gap in the line, and goal is drawn as a dashed line. */
export function TrendChart({ points, color = 'accent', includesZero = true, goal, ...frameProps }) {
  const { colors } = useTheme();
  const extraValues = [includesZero ? 0 : null, goal].filter(Number.isFinite);

  function renderLine({ getX, getY, bottom, slotWidth }) {
    const dots = points.map(({ value }, index) => (value === null ? null : { x: getX(index), y: getY(value) }));
    const segments = dots.map((end, index) => [dots[index - 1], end]).filter(([start, end]) => start && end);

    return (
      <>
        {segments.map(([start, end]) => (
          <G key={end.x}>
            <Polygon
              points={`${start.x},${bottom} ${start.x},${start.y} ${end.x},${end.y} ${end.x},${bottom}`}
              fill={colors[color]}
              opacity={0.14}
            />
            <Line
              x1={start.x}
              y1={start.y}
              x2={end.x}
              y2={end.y}
              stroke={colors[color]}
              strokeWidth={3}
              strokeLinecap="round"
            />
          </G>
        ))}
        {Boolean(goal) && (
          <Line
            x1={getX(-0.5)}
            x2={getX(points.length - 0.5)}
            y1={getY(goal)}
            y2={getY(goal)}
            stroke={colors.secondaryText}
            strokeDasharray={[5, 5]}
          />
        )}
        {dots.filter(Boolean).map(({ x, y }) => (
          <Circle
            key={x}
            cx={x}
            cy={y}
            r={Math.min(MAX_DOT_RADIUS, slotWidth / 4)}
            fill={colors.surface}
            stroke={colors[color]}
            strokeWidth={2.5}
          />
        ))}
      </>
    );
  }

  return <ChartFrame points={points} extraValues={extraValues} renderPlot={renderLine} {...frameProps} />;
}
