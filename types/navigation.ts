/** The app's routes. Declaring them globally types every useNavigation(). */

export type TabRoutes = {
  Plans: undefined;
  Editor: undefined;
  Settings: undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- only an interface merges with the library's
    interface RootParamList extends TabRoutes {}
  }
}
