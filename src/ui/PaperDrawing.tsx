import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { PAPER_COLORS, PAPER_DESIGNS } from './paperDesigns';
import type { PaperId } from '../domain/worship/papers';

interface PaperDrawingProps {
  paperId: PaperId;
  /** The height is three quarters of this. */
  width: number;
}

const LOWER_SHEET_OFFSETS = [4, 2];
const FOIL_RATIO = 0.54;

/** A decorative stack of one kind of joss paper. Larger papers are drawn larger. */
export function PaperDrawing({ paperId, width }: PaperDrawingProps): ReactNode {
  const { size, strips = ['straw'], foil, print, ink = 'red' } = PAPER_DESIGNS[paperId];
  const [sheetWidth, sheetHeight] = size;
  const sheet = { x: -sheetWidth / 2, y: -sheetHeight / 2, width: sheetWidth, height: sheetHeight };
  const stripHeight = sheetHeight / strips.length;
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.75} viewBox="-46 -34 96 72">
        <G stroke={PAPER_COLORS.edge} strokeWidth={0.6}>
          {LOWER_SHEET_OFFSETS.map((offset) => (
            <Rect
              key={offset}
              {...sheet}
              x={sheet.x + offset}
              y={sheet.y + offset}
              fill={PAPER_COLORS.straw}
            />
          ))}
          {strips.map((color, index) => (
            <Rect
              key={color}
              {...sheet}
              y={sheet.y + index * stripHeight}
              height={stripHeight}
              fill={PAPER_COLORS[color]}
            />
          ))}
          {foil && (
            <Rect
              x={sheet.x * FOIL_RATIO}
              y={sheet.y * FOIL_RATIO}
              width={sheetWidth * FOIL_RATIO}
              height={sheetHeight * FOIL_RATIO}
              fill={PAPER_COLORS[foil]}
            />
          )}
        </G>
        {print && (
          <Path
            d={print}
            fill="none"
            stroke={PAPER_COLORS[ink]}
            strokeWidth={1.3}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
    </View>
  );
}
