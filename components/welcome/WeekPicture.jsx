import Svg, { G, Rect } from 'react-native-svg';
import { useTheme } from '@/context/theme';

// Column, top, height and course type of each block, in the drawing's own units.
const BLOCKS = [
  [0, 44, 62, 'theory'],
  [0, 136, 44, 'computer'],
  [1, 76, 74, 'lab'],
  [2, 44, 44, 'computer'],
  [2, 94, 86, 'practice'],
  [3, 60, 62, 'theory'],
  [4, 44, 52, 'lab'],
  [4, 126, 54, 'theory'],
];
const COLUMNS = [0, 1, 2, 3, 4];
const leftOf = (column) => 16 + column * 55;

export function WeekPicture() {
  const { colors, tones } = useTheme();
  return (
    <Svg width="100%" height={196} viewBox="0 0 300 196" aria-hidden>
      <Rect x={1} y={1} width={298} height={194} rx={20} fill={colors.card} stroke={colors.border} />
      {COLUMNS.map((column) => (
        <Rect
          key={column}
          x={leftOf(column) + 8}
          y={18}
          width={32}
          height={12}
          rx={6}
          fill={column === 2 ? colors.primary : colors.fill}
        />
      ))}
      {BLOCKS.map(([column, top, height, type]) => (
        <G key={`${column} ${top}`} transform={`translate(${leftOf(column)} ${top})`}>
          <Rect width={48} height={height} rx={9} fill={tones[type].soft} />
          <Rect x={8} y={11} width={32} height={5} rx={2.5} fill={tones[type].ink} />
          <Rect x={8} y={22} width={20} height={5} rx={2.5} fill={tones[type].ink} opacity={0.45} />
        </G>
      ))}
    </Svg>
  );
}
