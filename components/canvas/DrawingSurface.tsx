/** Shows display lists on one SVG surface. */
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { G, Path, Text, transformOf } from '@/components/ui/svgParts';
import { FONT } from '@/components/ui/theme';
import { BASELINE_EM, type DisplayList, type Label, type Shape } from '@/core/drawing/displayList';
import { sameValue } from '@/core/plan/changes';

import { OWN_LAYER } from './browserInput';
import { JoinedLabel, needsJoining } from './JoinedLabel';
import type { Surface } from './viewport';

/** Surfaces are laid out in a world of this fixed zoom, which the camera then moves as a whole. */
export const WORLD_MM_PER_PX = 10;

export const ShapePath = memo(
  function ShapePath({ shape: { d, paint }, mmPerPx }: { shape: Shape; mmPerPx: number }): ReactElement {
    return (
      <Path
        d={d}
        fill={paint.fill ?? 'none'}
        fillOpacity={paint.fillOpacity}
        stroke={paint.stroke}
        strokeWidth={paint.widthPx && paint.widthPx * mmPerPx}
        strokeDasharray={paint.dashPx?.map((px) => px * mmPerPx).join(' ')}
        strokeMiterlimit={2}
      />
    );
  },
  (a, b) => a.mmPerPx === b.mmPerPx && a.shape.d === b.shape.d && sameValue(a.shape.paint, b.shape.paint),
);

const ANCHORS = { left: 'start', right: 'end' } as const;

export const LabelText = memo(function LabelText({
  text,
  x,
  y,
  angle,
  sizePx,
  bold,
  color,
  align,
}: Omit<Label, 'at'> & { x: number; y: number; align?: keyof typeof ANCHORS }): ReactElement {
  const [cos, sin] = [Math.cos((angle * Math.PI) / 180), Math.sin((angle * Math.PI) / 180)];
  const baseline = sizePx * BASELINE_EM;
  // Each transform is a step of its own in every frame that a browser composes.
  const place = angle ? { transform: transformOf([cos, sin, -sin, cos, x, y]), y: baseline } : { x, y: y + baseline };
  return (
    <Text
      {...place}
      fontSize={sizePx}
      fontFamily={bold ? FONT.semibold : FONT.regular}
      fill={color}
      textAnchor={align ? ANCHORS[align] : 'middle'}
    >
      {text}
    </Text>
  );
});

interface ListProps {
  list: DisplayList;
  mmPerPx: number;
  isStill: boolean;
}

/** Placed from the plan's origin, so that a pan changes only the group around them. */
const ListParts = memo(function ListParts({ list: { shapes, labels }, mmPerPx, isStill }: ListProps): ReactElement {
  return (
    <>
      <G transform={transformOf([1 / mmPerPx, 0, 0, 1 / mmPerPx, 0, 0])}>
        {shapes.map((shape) => (
          <ShapePath key={shape.key} shape={shape} mmPerPx={mmPerPx} />
        ))}
      </G>
      {labels
        .filter((label) => !needsJoining(label))
        .map(({ at, ...label }, i) => (
          <LabelText key={isStill ? `${at.x} ${at.y}` : i} x={at.x / mmPerPx} y={at.y / mmPerPx} {...label} />
        ))}
    </>
  );
});

interface DrawingSurfaceProps {
  surface: Surface;
  /** Each lies wholly over the one before. */
  lists: DisplayList[];
  /** Labels are told apart by their place, so that an edit or a pan keeps most of them mounted. */
  isStill?: boolean;
  testID: string;
}

export function DrawingSurface({ surface, lists, isStill = false, testID }: DrawingSurfaceProps): ReactElement {
  const { x, y, mmPerPx, width, height } = surface;
  const transform = [
    { translateX: x / WORLD_MM_PER_PX },
    { translateY: y / WORLD_MM_PER_PX },
    { scale: mmPerPx / WORLD_MM_PER_PX },
  ];
  return (
    <View style={[styles.surface, OWN_LAYER, { width, height, transform }]}>
      <Svg width={width} height={height} testID={testID}>
        {lists.map((list, order) => (
          <G key={order} transform={transformOf([1, 0, 0, 1, -x / mmPerPx, -y / mmPerPx])}>
            <ListParts list={list} mmPerPx={mmPerPx} isStill={isStill} />
          </G>
        ))}
      </Svg>
      {lists
        .flatMap(({ labels }) => labels.filter(needsJoining))
        .map((label, i) => (
          <JoinedLabel key={i} label={label} surface={surface} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { position: 'absolute', left: 0, top: 0, transformOrigin: '0px 0px', pointerEvents: 'none' },
});
