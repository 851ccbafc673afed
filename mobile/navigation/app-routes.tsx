import { ExpoRoot } from 'expo-router'

const routeModules = require.context('../app')

/** In a module without side effects, so that Fast Refresh can replace it when a route is added. */
export function AppRoutes() {
  return <ExpoRoot context={routeModules} />
}
