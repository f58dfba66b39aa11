export const checklistRoutes = <></>;
