/** The app's routes. Declaring them globally types every useNavigation(). */
import type { ProductId } from './purchases';

export type TabRoutes = {
  Plans: undefined;
  Editor: undefined;
  /** `wanted` is the add-on whose lock sent the user here. */
  Store: { wanted?: ProductId } | undefined;
  Settings: { wanted?: 'backup' } | undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- only an interface merges with the library's
    interface RootParamList extends TabRoutes {}
  }
}
