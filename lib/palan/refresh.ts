import { selectToday } from '@/lib/store/clock';
import { palanArrived, palanRequested, palanRequestEnded } from '@/lib/store/palan';
import { readReported, saveOrReport } from '@/lib/store/storage-health';
import type { AppThunk } from '@/lib/store/store';

import { palanCache } from './cache';
import { downloadPalan } from './download';

export function loadCachedPalan(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { data, fault } = await palanCache.read();
    dispatch(readReported({ name: palanCache.name, fault }));
    if (data) dispatch(palanArrived(data));
  };
}

/** Gets today's palan unless it is already here. On any failure the last good one stays. */
export function refreshPalan(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const today = selectToday(getState());
    const { cached, fetchingDate } = getState().palan;
    if (cached?.date === today || fetchingDate === today) return;

    dispatch(palanRequested(today));
    // The background task may have stored it while the app slept.
    const { data: stored } = await palanCache.read();
    const palan = stored?.date === today ? stored : await downloadPalan(today);

    const isStillWanted = palan !== null && selectToday(getState()) === today;
    if (isStillWanted) dispatch(palanArrived(palan));
    dispatch(palanRequestEnded(today));
    if (!isStillWanted) return;

    dispatch(readReported({ name: palanCache.name, fault: null }));
    if (palan !== stored)
      await dispatch(saveOrReport(palanCache.name, () => palanCache.write(palan)));
  };
}
