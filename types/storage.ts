/** What the app knows about a plan without reading its drawing. */

export interface PlanRecord {
  id: string;
  name: string;
  createdAt: string;
  modifiedAt: string;
  floorIds: string[];
  locked: boolean;
  /** The stored picture's path; null until one has been drawn. */
  thumbnail: string | null;
  schemaVersion: number;
  /** The saved drawing that this record describes; 0 if there is none. */
  revision: number;
}

/** A file on its way out of the app. */
export interface OutgoingFile {
  /** Any text: it is made safe as a file name. */
  title: string;
  extension: string;
  mimeType: string;
  bytes: Uint8Array;
}
