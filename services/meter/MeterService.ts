/** The one place that chooses the MeterLink. */
import type { MeterLink } from '@/types/meter';

import { DemoLink } from './DemoLink';
import { DistoLink } from './DistoLink';
import { radio } from './radio';

export const meterLink: MeterLink = new DistoLink(radio);

/** Offered beside it, by name. */
export const demoLink = new DemoLink();
