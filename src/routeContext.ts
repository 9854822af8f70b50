// Metro re-evaluates this module when a route file is added or removed, so it holds nothing else.
export const routeContext = require.context('./app');
