export const signedOutRoutes = <></>;

export const accountRoutes = <></>;
