import Svg, { Rect } from 'react-native-svg';
import { useTheme } from '@/context/theme';

const SEGMENT_GAP = 0.03;
const percent = (share) => `${share * 100}%`;

/** A bar filled to `value` out of `max`. With `segmented`, each whole point is a piece of its own. It is decoration. */
export function Meter({ value, max, tone, segmented }) {
  const { colors, size } = useTheme();
  const pieces = segmented ? max : 1;
  const width = (1 - SEGMENT_GAP * (pieces - 1)) / pieces;
  const bar = (index, share, fill) => (
    <Rect
      key={`${fill}${index}`}
      x={percent(index * (width + SEGMENT_GAP))}
      width={percent(width * share)}
      height={size.dot}
      rx={size.dot / 2}
      fill={fill}
    />
  );
  return (
    <Svg width="100%" height={size.dot} aria-hidden>
      {Array.from({ length: pieces }, (_, index) => {
        const share = Math.min(Math.max((value / max) * pieces - index, 0), 1);
        return [bar(index, 1, colors.border), share > 0 && bar(index, share, colors[tone])];
      })}
    </Svg>
  );
}
