import { createRoot } from 'react-dom/client';

import { createPreviewServices } from './createPreviewServices';
import { applyLaunchParameters, getApiUrl } from './launchParameters';
import { loadFonts } from './loadFonts';
import { PreviewRoot } from './PreviewRoot';

const services = createPreviewServices(getApiUrl());
window.preview = services;

await Promise.all([loadFonts(), applyLaunchParameters(services)]);

const container = document.createElement('div');
container.id = 'root';
document.body.append(container);
createRoot(container).render(<PreviewRoot services={services} />);
