// The browser preview's entry point. A wide window shows the control panel beside a phone-sized
// frame, and that frame, like any narrow window, shows the app alone.
import { registerRootComponent } from 'expo';
import { PreviewPage } from './preview/PreviewPage';
import { createPreviewApp } from './preview/createPreviewApp';

const MIN_PANEL_WINDOW_WIDTH = 800;

registerRootComponent(
  window.innerWidth >= MIN_PANEL_WINDOW_WIDTH ? PreviewPage : createPreviewApp(),
);
