export const clockRoutes = <></>;
