import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type EditorTab = 'tempo' | 'key' | 'advanced';

const initialState: { selectedTab: EditorTab } = { selectedTab: 'tempo' };

export const editorViewSlice = createSlice({
  name: 'editorView',
  initialState,
  reducers: {
    tabSelected(state, action: PayloadAction<EditorTab>) {
      state.selectedTab = action.payload;
    },
  },
});

export const { tabSelected } = editorViewSlice.actions;
