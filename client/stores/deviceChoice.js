import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** By kind of device: the id of the one last picked, kept from class to class. */
export const useDeviceChoice = create(
  persist(() => ({}), { name: 'devices', storage: createJSONStorage(() => AsyncStorage) }),
);

export const chooseDevice = (kind, id) => useDeviceChoice.setState({ [kind]: id });

/** Those of the picks that are plugged in. The system's defaults stand in for the rest. */
export const pluggedIn = (picks, devices) =>
  Object.fromEntries(
    devices.filter(({ kind, id }) => picks[kind] === id).map(({ kind, id }) => [kind, id]),
  );
