/** A camera that circles the model and always looks down on it. */
import { PerspectiveCamera, Sphere, Vector3, type Box3 } from 'three';

import type { Size } from '@/core/geometry/camera';
import { clamp, toRadians } from '@/core/geometry/vector';

const VIEW_DEGREES = 40;
const RADIANS_PER_PX = 0.008;
const CLOSEST_MM = 1500;
const FURTHEST_ZOOM = 0.4;
/** Radians from straight down. */
const TILT = { min: 0.02, max: 1.5 };
/** At zoom 1 the whole model just fits, from any side. */
const START = { heading: 0.45, tilt: 0.75, zoom: 0.95 };

const UP = new Vector3(0, 1, 0);
const HALF_VIEW = Math.tan(toRadians(VIEW_DEGREES / 2));

export class Orbit {
  size: Size = { width: 1, height: 1 };
  private pose = { ...START };
  private readonly whole: Sphere;
  private readonly target: Vector3;
  private readonly lens = new PerspectiveCamera(VIEW_DEGREES);

  constructor(private readonly bounds: Box3) {
    this.whole = bounds.getBoundingSphere(new Sphere());
    this.target = this.whole.center.clone();
  }

  private get fittingDistance(): number {
    const narrowest = HALF_VIEW * Math.min(1, this.size.width / this.size.height);
    return Math.max(CLOSEST_MM, this.whole.radius / Math.sin(Math.atan(narrowest)));
  }

  private get distance(): number {
    return this.fittingDistance / this.pose.zoom;
  }

  /** By a finger's travel, in pixels. */
  turn(right: number, down: number): void {
    this.pose.heading -= right * RADIANS_PER_PX;
    this.pose.tilt = clamp(this.pose.tilt - down * RADIANS_PER_PX, TILT.min, TILT.max);
  }

  /** Moves the model along the ground with the fingers, never out of sight. */
  slide(right: number, down: number): void {
    const mmPerPx = (2 * this.distance * HALF_VIEW) / this.size.height;
    this.target.addScaledVector(new Vector3(right, 0, down).applyAxisAngle(UP, this.pose.heading), -mmPerPx);
    this.bounds.clampPoint(this.target, this.target);
  }

  magnify(by: number): void {
    this.pose.zoom = clamp(this.pose.zoom * by, FURTHEST_ZOOM, this.fittingDistance / CLOSEST_MM);
  }

  reset(): void {
    this.pose = { ...START };
    this.target.copy(this.whole.center);
  }

  camera(): PerspectiveCamera {
    const { lens, distance, target, pose } = this;
    lens.position.setFromSphericalCoords(distance, pose.tilt, pose.heading).add(target);
    lens.lookAt(target);
    lens.aspect = this.size.width / this.size.height;
    // Kept tight, since expo-gl's depth buffer has only 16 bits on Android.
    lens.near = Math.max(distance / 20, this.bounds.distanceToPoint(lens.position) * 0.7);
    lens.far = lens.position.distanceTo(this.whole.center) + this.whole.radius;
    lens.updateProjectionMatrix();
    return lens;
  }
}
