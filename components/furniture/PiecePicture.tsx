/** A piece's symbol, fitted into a box. */
import { memo, type ReactElement } from 'react';
import Svg from 'react-native-svg';

import { Path } from '@/components/ui/svgParts';
import { usePalette } from '@/components/ui/usePalette';
import { ownBox } from '@/core/furniture/footprint';
import { symbolOf } from '@/core/furniture/symbols';
import { pathData } from '@/core/furniture/symbols/path';
import { boxCentre, boxHeight, boxWidth } from '@/core/geometry/box';
import type { PieceShape } from '@/types/plan';

const STROKE_PX = 0.9;

interface PiecePictureProps {
  shape: PieceShape;
  width: number;
  height: number;
}

export const PiecePicture = memo(function PiecePicture({ shape, width, height }: PiecePictureProps): ReactElement {
  const palette = usePalette();
  const symbol = symbolOf({ ...shape, rotation: 0 });
  const box = ownBox(shape);
  const mmPerPx = Math.max(boxWidth(box) / (width - 2), boxHeight(box) / (height - 2));
  const { x, y } = boxCentre(box);
  const viewBox = [x - (width * mmPerPx) / 2, y - (height * mmPerPx) / 2, width * mmPerPx, height * mmPerPx].join(' ');
  const layers = [
    ['beneath', palette.card],
    ['body', palette.card],
    ['raised', palette.card],
    ['lines', 'none'],
    ['dashed', 'none'],
    ['inked', palette.normal],
  ] as const;

  return (
    <Svg aria-hidden width={width} height={height} viewBox={viewBox}>
      {layers
        .filter(([layer]) => symbol[layer].length)
        .map(([layer, fill]) => (
          <Path
            key={layer}
            d={pathData(symbol[layer])}
            fill={fill}
            stroke={layer === 'inked' ? 'none' : palette.normal}
            strokeWidth={STROKE_PX * mmPerPx}
            strokeLinejoin="round"
            strokeDasharray={layer === 'dashed' ? `${3 * mmPerPx} ${2 * mmPerPx}` : undefined}
          />
        ))}
    </Svg>
  );
});
