import { createReducer } from '@reduxjs/toolkit';
import type { TaskItem } from '../../types/task';

export const taskItemsReducer = createReducer<TaskItem[]>([], () => {});
