import { Rect } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import { ChartFrame } from './ChartFrame';

const COLUMN_WIDTH_RATIO = 0.68;
const COLUMN_RADIUS = 7;

/** Takes the props of ChartFrame. color is a key of the theme's colors. */
export function ColumnChart({ points, color = 'accent', ...frameProps }) {
  const { colors } = useTheme();

  function renderColumns({ getX, getY, bottom, slotWidth }) {
    const width = slotWidth * COLUMN_WIDTH_RATIO;
    return points.map(({ value }, index) => (
      <Rect
        key={index}
        x={getX(index) - width / 2}
        y={getY(value)}
        width={width}
        height={bottom - getY(value)}
        rx={COLUMN_RADIUS}
        fill={colors[color]}
      />
    ));
  }

  return <ChartFrame points={points} extraValues={[0]} renderPlot={renderColumns} {...frameProps} />;
}
