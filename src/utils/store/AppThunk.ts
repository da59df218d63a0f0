import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { Services } from '@/utils/services/Services';
import type { Repositories } from '@/utils/storage/createRepositories';

import type { RootState } from './rootReducer';

export type ThunkServices = Services & { repositories: Repositories };
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkServices, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, ThunkServices, UnknownAction>;
