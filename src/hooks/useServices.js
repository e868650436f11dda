import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const ServicesContext = createContext(null);

export const useServices = () => useContext(ServicesContext);
export const useAccount = () => useStore(useServices().account.state);
export const useOnline = () => useStore(useServices().network, (state) => state.online);
