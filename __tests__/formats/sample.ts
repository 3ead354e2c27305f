/** The version 1 file, as it is and with changes. */
import { fixture, unzip, zipOf } from '../support/plans';

export const SAMPLE = fixture('version-1.floorplan');

export async function changedSample(change) {
  const files = await unzip(SAMPLE);
  const json = JSON.parse(Buffer.from(files['plan.json']).toString());
  change(json, files);
  return zipOf({ ...files, 'plan.json': JSON.stringify(json) });
}
