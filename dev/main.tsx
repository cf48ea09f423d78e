import { createRoot } from 'react-dom/client';
import App from '../App';
import { httpBackend } from '../src/services/backend/httpBackend';
import { browserDevice } from './device';
import { coverFailedEngines } from './standIn/coverFailedEngines';
import PreviewStrip from './strip/PreviewStrip';

const kind = import.meta.env.VITE_PREVIEW_KIND;
const serverUrl = import.meta.env.VITE_SERVER_URL;

const services = {
  ...browserDevice,
  backend:
    kind === 'default-models'
      ? coverFailedEngines(httpBackend, serverUrl)
      : httpBackend,
  build: { serverAddress: serverUrl, allowsPlainHttp: true },
};

createRoot(document.getElementById('app')!).render(
  <>
    <PreviewStrip kind={kind} serverUrl={serverUrl} />
    <App services={services} />
  </>,
);
