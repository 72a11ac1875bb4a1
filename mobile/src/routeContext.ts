/** Metro expands this into the modules of `app/`. */
export const routeContext = require.context('../app', true, /\.tsx$/);
