/** The crime-scene pack. People and trails have their true size, and small finds are enlarged to be legible. */
import { mark, runMark, wallMark, type MarkSize } from '@/data/catalog/define';
import type { PieceDefinition } from '@/types/catalog';
import type { Find } from '@/types/symbols';

const found = (key: string, name: string, size: MarkSize, find: Find, also: string): PieceDefinition =>
  mark(key, name, size, { family: 'evidence', find }, also);

export const CRIME_SCENE: readonly PieceDefinition[] = [
  mark('evidence-marker', 'Evidence marker', [320, 320], { family: 'evidenceMarker', form: 'tent' }, 'number, placard'),
  mark('item-number', 'Item number', [300, 300], { family: 'evidenceMarker', form: 'circle' }, 'exhibit, marker'),
  mark('body-face-up', 'Body, face up', [800, 1800], { family: 'figure', pose: 'faceUp' }, 'victim, supine'),
  mark('body-face-down', 'Body, face down', [1100, 1800], { family: 'figure', pose: 'faceDown' }, 'victim, prone'),
  mark('body-curled', 'Body, curled', [800, 1400], { family: 'figure', pose: 'onSide' }, 'victim, foetal'),
  mark('standing-person', 'Witness', [560, 360], { family: 'figure', pose: 'standing' }, 'suspect, person'),
  found('pistol', 'Pistol', [400, 280], 'pistol', 'handgun, gun, firearm, weapon'),
  found('revolver', 'Revolver', [440, 264], 'revolver', 'handgun, gun, firearm, weapon'),
  found('rifle', 'Rifle', [1100, 240], 'rifle', 'long gun, firearm, weapon'),
  found('knife', 'Knife', [480, 120], 'knife', 'blade, weapon'),
  found('blunt-weapon', 'Blunt weapon', [850, 120], 'club', 'baseball, cudgel'),
  found('cartridge-case', 'Cartridge case', [120, 240], 'cartridgeCase', 'casing, brass, ammunition'),
  found('bullet', 'Bullet', [120, 210], 'bullet', 'projectile, ammunition'),
  found('shotgun-shell', 'Shotgun shell', [120, 270], 'shotgunShell', 'hull, ammunition'),
  wallMark('bullet-hole', 'Bullet hole', [280, 315], { family: 'wallDamage', kind: 'bulletHole' }, 'impact, defect'),
  runMark('trajectory', 'Trajectory', [2000, 120], { family: 'trail', of: 'shot' }, 'bullet path'),
  found('blood-pool', 'Blood pool', [600, 480], 'bloodPool', 'bloodstain'),
  found('blood-spatter', 'Blood spatter', [600, 600], 'spatter', 'bloodstain, splatter'),
  runMark('blood-trail', 'Blood trail', [1500, 220], { family: 'trail', of: 'blood' }, 'drips, drops'),
  mark('shoe-print', 'Shoe print', [140, 350], { family: 'shoePrint' }, 'footwear impression'),
  found('bare-footprint', 'Bare footprint', [154, 350], 'bareFoot', 'foot impression'),
  runMark('footsteps', 'Footsteps', [1800, 320], { family: 'trail', of: 'steps' }, 'shoe prints, trail'),
  runMark('drag-marks', 'Drag marks', [1500, 360], { family: 'trail', of: 'dragging' }, 'scuffs, smear'),
  runMark('tyre-track', 'Tyre track', [2000, 220], { family: 'trail', of: 'tyre' }, 'tire, skid mark'),
  found('handprint', 'Handprint', [252, 300], 'hand', 'hand impression'),
  found('fingerprint', 'Fingerprint', [228, 300], 'fingerprint', 'latent print'),
  found('dna-sample', 'DNA sample', [170, 340], 'dna', 'swab, biological'),
  found('fibres', 'Hair or fibre', [350, 210], 'fibres', 'fiber, trace'),
  found('broken-glass', 'Broken glass', [500, 420], 'glass', 'shards, fragments'),
  found('syringe', 'Syringe', [440, 110], 'syringe', 'needle'),
  found('drugs', 'Drugs', [315, 245], 'drugs', 'pills, narcotics'),
  found('cigarette', 'Cigarette', [340, 170], 'cigarette', 'butt, stub'),
  found('mobile-phone', 'Mobile phone', [160, 288], 'phone', 'cell phone'),
  found('document', 'Document', [245, 315], 'paper', 'note, letter'),
  found('bottle', 'Bottle', [136, 400], 'bottle', 'alcohol'),
  found('garment', 'Garment', [600, 504], 'clothing', 'clothing, shirt'),
  wallMark('forced-entry', 'Forced entry', [400, 450], { family: 'wallDamage', kind: 'forced' }, 'break-in, pry marks'),
  mark('way-in-or-out', 'Way in or out', [400, 400], { family: 'sceneSign', kind: 'way' }, 'point of entry, escape'),
  mark('fire-origin', 'Origin of fire', [400, 400], { family: 'sceneSign', kind: 'fire' }, 'arson, burn'),
  mark('photo-position', 'Camera position', [500, 500], { family: 'sceneSign', kind: 'camera' }, 'photograph'),
  mark('reference-point', 'Reference point', [300, 300], { family: 'sceneSign', kind: 'datum' }, 'datum, baseline'),
  runMark('police-tape', 'Police tape', [3000, 100], { family: 'trail', of: 'tape' }, 'cordon, perimeter'),
];
