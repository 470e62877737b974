import { create } from 'zustand';

/** Whether our server answers, which Wi-Fi alone does not prove. */
export const useConnection = create<{ status: 'connecting' | 'online' | 'offline' }>(() => ({
  status: 'connecting',
}));

export const isOffline = () => useConnection.getState().status === 'offline';
export const useOffline = () => useConnection(({ status }) => status === 'offline');
