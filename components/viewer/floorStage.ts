/** A floor as a three.js scene of three meshes. It draws a frame only when something has changed. */
import '@/services/polyfills/FinalizationService';

import type { ExpoWebGLRenderingContext } from 'expo-gl';
import {
  Box3,
  DirectionalLight,
  DoubleSide,
  HemisphereLight,
  Mesh,
  MeshLambertMaterial,
  Scene,
  WebGLRenderer,
  type BufferGeometry,
  type MeshLambertMaterialParameters,
} from 'three';

import { STAGE } from '@/config/viewer.config';
import type { Prism } from '@/core/drawing/floorSolids';
import type { Size } from '@/core/geometry/camera';

import { Orbit } from './orbit';
import { prismGeometry } from './prismGeometry';

/** In drawing order. Floors leave no depth, so a zone or a rug never flickers against the room beneath it. */
const PASSES: { parts: Prism['part'][]; finish: MeshLambertMaterialParameters }[] = [
  { parts: ['floor'], finish: { depthWrite: false } },
  { parts: ['wall', 'sill', 'piece'], finish: {} },
  {
    parts: ['pane', 'overhead'],
    finish: { transparent: true, opacity: 0.25, depthWrite: false, forceSinglePass: true },
  },
];

/** three wants a canvas for its size and its events, and a device has none. */
function canvasFor(gl: ExpoWebGLRenderingContext): HTMLCanvasElement {
  const canvas: Partial<HTMLCanvasElement> = {
    width: gl.drawingBufferWidth,
    height: gl.drawingBufferHeight,
    addEventListener: () => undefined,
    removeEventListener: () => undefined,
  };
  return canvas as HTMLCanvasElement;
}

export class FloorStage {
  private readonly scene = new Scene();
  private readonly meshes: Mesh<BufferGeometry, MeshLambertMaterial>[];
  private readonly orbit: Orbit;
  private paint: (() => void) | null = null;
  private isFrameDue = false;

  constructor(prisms: readonly Prism[]) {
    this.meshes = PASSES.map(({ parts, finish }, renderOrder) => {
      const geometry = prismGeometry(prisms.filter(({ part }) => parts.includes(part)));
      const material = new MeshLambertMaterial({ vertexColors: true, flatShading: true, side: DoubleSide, ...finish });
      return Object.assign(new Mesh(geometry, material), { renderOrder, frustumCulled: false });
    });
    const sun = new DirectionalLight('white', 1.5);
    const backLight = new DirectionalLight('white', 0.6);
    sun.position.set(1, 3, 2.5);
    backLight.position.set(-3, 1, -1);
    this.scene.add(...this.meshes, sun, backLight, new HemisphereLight('white', 'silver', 1.7));
    this.orbit = new Orbit(new Box3().setFromObject(this.scene));
  }

  /** Draws on a context until the returned function frees all that was put there. */
  showOn(gl: ExpoWebGLRenderingContext, size: Size): () => void {
    const renderer = new WebGLRenderer({ canvas: canvasFor(gl), context: gl });
    renderer.setClearColor(STAGE.ground);
    this.orbit.size = size;
    this.paint = () => {
      renderer.render(this.scene, this.orbit.camera());
      gl.endFrameEXP();
    };
    this.paint();
    return () => {
      this.paint = null;
      for (const { geometry, material } of this.meshes) {
        geometry.dispose();
        material.dispose();
      }
      renderer.dispose();
    };
  }

  steer(change: (orbit: Orbit) => void): void {
    change(this.orbit);
    if (this.isFrameDue) return;
    this.isFrameDue = true;
    requestAnimationFrame(() => {
      this.isFrameDue = false;
      this.paint?.();
    });
  }
}
