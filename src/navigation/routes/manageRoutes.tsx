export const manageRoutes = <></>;

export const siteEditorRoutes = <></>;
