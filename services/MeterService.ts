/** The one place that chooses the MeterLink. */
import type { MeterLink } from '@/types/meter';

import { DemoLink } from './meter/DemoLink';
import { DistoLink } from './meter/DistoLink';
import { radio } from './meter/radio';

export const meterLink: MeterLink = new DistoLink(radio);

/** Offered beside it, by name. */
export const demoLink = new DemoLink();
