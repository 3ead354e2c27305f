/** The laser meter, and the Bluetooth radio that reaches it. */

export type MeterState = 'disconnected' | 'connecting' | 'connected';

export interface FoundMeter {
  id: string;
  name: string;
}

export interface MeterDevice extends FoundMeter {
  lastReadingMm: number | null;
  state: MeterState;
}

/** Why there is no link. */
export type LinkProblem = 'unsupported' | 'off' | 'denied' | 'locationOff' | 'refused' | 'lost';

/** Why a shot gave no length. The link stays up. */
export type ShotProblem = 'notMetres' | 'garbled';

export type MeterProblem = LinkProblem | ShotProblem;

/** Nothing here rejects: what goes wrong is told to `onProblem`. Each `on…` returns the way to stop listening. */
export interface MeterLink {
  readonly state: MeterState;
  /** The only call that may ask for a permission. */
  scan(): Promise<FoundMeter[]>;
  connect(id: string): Promise<void>;
  disconnect(): void;
  /** Whole millimetres. */
  onReading(listener: (mm: number) => void): () => void;
  onState(listener: (state: MeterState) => void): () => void;
  onProblem(listener: (problem: MeterProblem) => void): () => void;
}

/** A device matches by either. */
export interface RadioFilter {
  service: string;
  namePrefix: string;
}

/** One service of a connected device. */
export interface RadioChannel {
  read(characteristic: string): Promise<DataView>;
  watch(characteristic: string, listener: (value: DataView) => void): Promise<void>;
  close(): void;
}

/** Rejects with a RadioError where it knows the cause. */
export interface Radio {
  scan(filter: RadioFilter): Promise<FoundMeter[]>;
  open(id: string, service: string, onLost: () => void): Promise<RadioChannel>;
}
