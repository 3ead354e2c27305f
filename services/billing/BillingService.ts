/** The one place where the app's store is chosen. */
import type { Billing } from '@/types/purchases';

import { SandboxBilling } from './SandboxBilling';

export const billing: Billing = new SandboxBilling();
