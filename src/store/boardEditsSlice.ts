import { createSlice } from '@reduxjs/toolkit';

export const boardEditsSlice = createSlice({ name: 'boardEdits', initialState: {}, reducers: {} });
