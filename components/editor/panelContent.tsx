/** What the Editor's panel shows: a named panel, else the selection's Inspector, else the tool's own panel. */
import type { ComponentType } from 'react';

import { AreaPanel } from '@/components/area/AreaPanel';
import { CatalogPanel } from '@/components/catalog/CatalogPanel';
import { FurnitureInspector } from '@/components/furniture/FurnitureInspector';
import { PieceList } from '@/components/furniture/PieceList';
import { MeasurementInspector } from '@/components/inspector/MeasurementInspector';
import { NoteInspector } from '@/components/inspector/NoteInspector';
import { OpeningInspector } from '@/components/inspector/OpeningInspector';
import { OpeningPanel } from '@/components/inspector/OpeningPanel';
import { RoomInspector } from '@/components/inspector/RoomInspector';
import { WallInspector } from '@/components/inspector/WallInspector';
import { UnderlayPanel } from '@/components/underlay/UnderlayPanel';
import type { ObjectKind, PanelName, Selection, ToolName } from '@/types/editor';
import type { Floor } from '@/types/plan';

import { MeasureToolPanel, NoteToolPanel, RoomToolPanel, WallToolPanel } from './DrawingPanels';

interface PanelEntry<Props> {
  title: string;
  Content: ComponentType<Props>;
}

/** These fill the panel and scroll by themselves. */
export const PANELS: Partial<Record<PanelName, PanelEntry<{ floor: Floor }>>> = {
  area: { title: 'Areas', Content: AreaPanel },
  catalog: { title: 'Furniture', Content: CatalogPanel },
  pieces: { title: 'Piece list', Content: PieceList },
};

/** `plural` titles a selection of several. */
export const INSPECTORS: Partial<
  Record<ObjectKind, PanelEntry<{ floor: Floor; selection: Selection }> & { plural: string }>
> = {
  wall: { title: 'Wall', plural: 'walls', Content: WallInspector },
  room: { title: 'Room', plural: 'rooms', Content: RoomInspector },
  opening: { title: 'Opening', plural: 'openings', Content: OpeningInspector },
  furniture: { title: 'Piece', plural: 'pieces', Content: FurnitureInspector },
  measurement: { title: 'Measurement', plural: 'measurements', Content: MeasurementInspector },
  note: { title: 'Note', plural: 'notes', Content: NoteInspector },
};

export const TOOL_PANELS: Partial<Record<ToolName, PanelEntry<{ floor: Floor }>>> = {
  room: { title: 'Draw a room', Content: RoomToolPanel },
  wall: { title: 'Draw walls', Content: WallToolPanel },
  opening: { title: 'Opening', Content: OpeningPanel },
  measure: { title: 'Measure', Content: MeasureToolPanel },
  note: { title: 'Notes', Content: NoteToolPanel },
  underlay: { title: 'Underlay', Content: UnderlayPanel },
};
