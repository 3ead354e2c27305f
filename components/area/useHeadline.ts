/** Which total the open plan leads with. */
import { useAppSelector } from '@/hooks/useStore';
import type { AreaBasis } from '@/types/plan';

export const useHeadline = (): AreaBasis => useAppSelector(({ editor }) => editor.plan?.headline ?? 'net');
