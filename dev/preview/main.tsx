import { AppRegistry } from 'react-native';

import { name as appName } from '../../app.json';
import { createPreviewServices } from './createPreviewServices';
import { applyLaunchParameters, getApiUrl } from './launchParameters';
import { loadFonts } from './loadFonts';
import { PreviewRoot } from './PreviewRoot';

const services = createPreviewServices(getApiUrl());
window.preview = services;

await Promise.all([loadFonts(), applyLaunchParameters(services)]);

AppRegistry.registerComponent(appName, () => PreviewRoot);
AppRegistry.runApplication(appName, {
  initialProps: { services },
  rootTag: document.getElementById('root'),
});
