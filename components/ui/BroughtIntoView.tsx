/** Scrolls its Screen to what another screen sent the user here for. */
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useKeptInView } from '@/components/length/FieldScroll';

/** Long enough for the screen to be laid out, and for prices and the like to arrive. */
const SETTLE_MS = 800;

interface BroughtIntoViewProps {
  /** Each new object, such as a route's params, is a new request. */
  request: object | false | undefined;
  children: ReactNode;
}

export function BroughtIntoView({ request, children }: BroughtIntoViewProps): ReactElement {
  const [answered, setAnswered] = useState<typeof request>();
  const frame = useKeptInView(!!request && request !== answered);
  useEffect(() => {
    if (!request) return undefined;
    const timer = setTimeout(() => setAnswered(request), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [request]);
  return (
    <View ref={frame} collapsable={false}>
      {children}
    </View>
  );
}
