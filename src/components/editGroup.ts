import { nanoid } from '@reduxjs/toolkit';

/** Identifies one continuous interaction. Consecutive edits of one group are one undo step. */
export type EditGroup = string;

export function createEditGroup(): EditGroup {
  return nanoid();
}
