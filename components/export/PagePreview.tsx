/** A page as it will come out, from the display lists that the PDF is written from. */
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { LabelText, ShapePath, WORLD_MM_PER_PX } from '@/components/canvas/DrawingSurface';
import { G, transformOf } from '@/components/ui/svgParts';
import { UnderlayPicture } from '@/components/underlay/UnderlayPicture';
import { PAPER_MM_PER_PX } from '@/config/export.config';
import { PAPER } from '@/core/drawing/palette';
import type { Page, PageMarks, PlanOnPage } from '@/core/formats/pages/page';
import { boxHeight, boxWidth } from '@/core/geometry/box';
import type { Size } from '@/core/geometry/camera';
import { advance, ORIGIN } from '@/core/geometry/vector';
import type { Point } from '@/types/geometry';

interface ListProps {
  list: PageMarks;
  /** The list's point at the top left, its millimetres to a point on screen, and to one of its own pixels. */
  corner: Point;
  mmPerPoint: number;
  mmPerPx: number;
}

function List({ list: { shapes, labels }, corner, mmPerPoint, mmPerPx }: ListProps): ReactElement {
  const zoom = 1 / mmPerPoint;
  return (
    <G transform={transformOf([zoom, 0, 0, zoom, -corner.x * zoom, -corner.y * zoom])}>
      {shapes.map((shape) => (
        <ShapePath key={shape.key} shape={shape} mmPerPx={mmPerPx} />
      ))}
      <G transform={transformOf([mmPerPx, 0, 0, mmPerPx, 0, 0])}>
        {labels.map(({ at, ...label }, i) => (
          <LabelText key={i} x={at.x / mmPerPx} y={at.y / mmPerPx} {...label} />
        ))}
      </G>
    </G>
  );
}

function PlanFrame({ planId, plan, zoom }: { planId: string; plan: PlanOnPage; zoom: number }): ReactElement {
  const { frame, origin, ratio, underlay, drawing } = plan;
  const size = { width: boxWidth(frame) * zoom, height: boxHeight(frame) * zoom };
  const corner = advance(origin, { x: frame.minX, y: frame.minY }, ratio);
  const mmPerPoint = ratio / zoom;
  const transform = [
    { translateX: -corner.x / mmPerPoint },
    { translateY: -corner.y / mmPerPoint },
    { scale: WORLD_MM_PER_PX / mmPerPoint },
  ];
  return (
    <View style={[styles.layer, styles.clipped, size, { left: frame.minX * zoom, top: frame.minY * zoom }]}>
      {underlay && (
        <View style={[styles.layer, { transform }]}>
          <UnderlayPicture key={underlay.filePath} planId={planId} underlay={underlay} isOnPaper />
        </View>
      )}
      <View style={styles.layer}>
        <Svg {...size}>
          <List list={drawing} corner={corner} mmPerPoint={mmPerPoint} mmPerPx={ratio * PAPER_MM_PER_PX} />
        </Svg>
      </View>
    </View>
  );
}

/** As large as fits its parent. */
export function PagePreview({ planId, page: { paper, plan, marks } }: { planId: string; page: Page }): ReactElement {
  const [room, setRoom] = useState<Size | null>(null);
  const zoom = room ? Math.min(room.width / paper.width, room.height / paper.height) : 0;
  const size = { width: paper.width * zoom, height: paper.height * zoom };
  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      {zoom > 0 && (
        <View
          accessible
          role="img"
          aria-label="Preview of the first page"
          testID="export-preview"
          style={[styles.paper, size]}
        >
          {plan && <PlanFrame planId={planId} plan={plan} zoom={zoom} />}
          <View style={styles.layer}>
            <Svg {...size}>
              {marks.map((list, i) => (
                <List key={i} list={list} corner={ORIGIN} mmPerPoint={1 / zoom} mmPerPx={PAPER_MM_PER_PX} />
              ))}
            </Svg>
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  paper: { position: 'absolute', backgroundColor: PAPER.paper, boxShadow: '0 1px 4px rgba(0, 0, 0, 0.2)' },
  layer: { position: 'absolute', left: 0, top: 0, transformOrigin: '0px 0px' },
  clipped: { overflow: 'hidden' },
});
