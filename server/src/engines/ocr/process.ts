import { hostEngine } from '../isolate';
import { openEngine } from './engine';

hostEngine(openEngine);
