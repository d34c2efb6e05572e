import { createSlice } from '@reduxjs/toolkit';
import { randomUUID } from 'expo-crypto';

/** A random id per installation. The server counts failed lookups and reports by it. */
export const deviceSlice = createSlice({
  name: 'device',
  initialState: () => ({ id: randomUUID() }),
  reducers: {},
  selectors: { selectDeviceId: (state) => state.id },
});

export const { selectDeviceId } = deviceSlice.selectors;
