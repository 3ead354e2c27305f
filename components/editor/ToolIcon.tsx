/** Icons for what Ionicons has none of, in its outline style. */
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

const PATHS = {
  select: 'M6 3.5v15l4.2-3.6 2.7 5.8 2.5-1.2-2.7-5.7H18z',
  wall: 'M4 20V4h16v4.5H8.5V20z',
  room: 'M3 4h18v16H3zM6.5 7.5h11v9h-11z',
  opening: 'M2 19.5h4M19 19.5h3M6 19.5v-14a13.5 13.5 0 0 1 13 14',
  furniture:
    'M5 11V8a2 2 0 0 1 2-2h10a2 2 0 0 1 2 2v3M3 17.5V13a2 2 0 0 1 4 0v1h10v-1a2 2 0 0 1 4 0v4.5zM5.5 17.5V20M18.5 17.5V20',
  measure: 'M2.5 16.5l14-14 5 5-14 14zM6 13l2 2M9.5 9.5l2.5 2.5M13 6l2 2',
  note: 'M4 16.5l.8-3.8L14.5 3l3 3-9.7 9.7zM4 21c3-2.2 4 .8 7-.4s5-1.6 9-.6',
  area: 'M4 4h9v6h7v10H4zM4 11l7-7M4 18l9-9M9 20l10-10M16 20l4-4',
  many: 'M4 8V4h4M16 4h4v4M20 16v4h-4M8 20H4v-4M12 8.5v7M8.5 12h7',
} as const;

export const toolIcon = (name: keyof typeof PATHS) =>
  function drawIcon(color: string): ReactElement {
    return (
      <Svg width={22} height={22} viewBox="0 0 24 24" aria-hidden>
        <Path
          d={PATHS[name]}
          fill="none"
          stroke={color}
          strokeWidth={1.6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  };
