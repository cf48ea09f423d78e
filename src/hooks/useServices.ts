import { createContext, useContext } from 'react';
import type { Services } from '../services/types';

export const ServicesContext = createContext({} as Services);

/** For what a view itself needs, such as the camera preview. Side effects go through the store. */
export const useServices = () => useContext(ServicesContext);
