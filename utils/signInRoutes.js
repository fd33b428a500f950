const SIGN_IN_ROUTE_NAMES = ['SignIn', 'SignInCode', 'ProfileSetup'];

export function isSignInRoute(route) {
  return SIGN_IN_ROUTE_NAMES.includes(route.name);
}

/**
 * Returns the stack `routes` without the sign-in flow and with `target`, a `{ routeName, params? }`
 * or null, on top. If the flow began on the target's screen, that screen is reused.
 */
export function replaceSignInRoutes(routes, target) {
  const earlierRoutes = routes.slice(0, routes.findIndex(isSignInRoute));
  const baseRoutes = earlierRoutes[0]?.name === 'Tabs' ? earlierRoutes : [{ name: 'Tabs' }];
  if (!target) return baseRoutes;

  const { routeName, params } = target;
  const topRoute = baseRoutes.at(-1);
  return topRoute.name === routeName
    ? [...baseRoutes.slice(0, -1), { ...topRoute, params }]
    : [...baseRoutes, { name: routeName, params }];
}
