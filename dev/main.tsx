import { createRoot } from 'react-dom/client';
import App from '../App';
import { httpBackend } from '../src/services/backend/httpBackend';
import { browserDevice } from './device';

const services = {
  ...browserDevice,
  backend: httpBackend,
  build: {
    serverAddress: import.meta.env.VITE_SERVER_URL,
    allowsPlainHttp: true,
  },
};

createRoot(document.getElementById('app')!).render(<App services={services} />);
