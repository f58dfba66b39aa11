import { RegionsScreen } from '../../screens/sites/RegionsScreen';
import { SiteEditorScreen } from '../../screens/sites/SiteEditorScreen';
import { SitesScreen } from '../../screens/sites/SitesScreen';
import { TemplateEditorScreen } from '../../screens/templates/TemplateEditorScreen';
import { TemplatesScreen } from '../../screens/templates/TemplatesScreen';
import { Stack } from '../Stack';

export const manageRoutes = (
  <>
    <Stack.Screen name="Templates" component={TemplatesScreen} />
    <Stack.Screen name="TemplateEditor" component={TemplateEditorScreen} />
    <Stack.Screen name="Sites" component={SitesScreen} />
    <Stack.Screen name="Regions" component={RegionsScreen} />
  </>
);

/** Available with no active site, because an organisation's first site is created here. */
export const siteEditorRoutes = <Stack.Screen name="SiteEditor" component={SiteEditorScreen} />;
