import { createContext } from 'react';

export const AdapterContext = createContext(null);
export const ProfileContext = createContext(null);
