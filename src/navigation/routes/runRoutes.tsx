export const runRoutes = <></>;
