import { getPlotCenter, type LatLon } from '@dinfa/core';
import { router } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import type { ListedPlot } from '../plots/plotWrites';
import { usePlots } from '../plots/usePlots';
import { useServices } from '../ServicesProvider';
import type { LocationSelection } from './locationStore';
import { useCurrentPosition } from './useCurrentPosition';

export type ForecastLocation =
  { kind: 'current' | 'point'; point: LatLon } | { kind: 'plot'; point: LatLon; plot: ListedPlot };

interface SelectedLocation {
  location: ForecastLocation | null;
  /** True while a null `location` can still resolve without the user's help. */
  isResolving: boolean;
}

export function toPlotLocation(plot: ListedPlot): ForecastLocation {
  return { kind: 'plot', point: getPlotCenter(plot), plot };
}

function findLastSavedPlot(plots: ListedPlot[]): ListedPlot | undefined {
  if (plots.length === 0) return undefined;
  return plots.reduce((latest, plot) => (plot.updatedAt > latest.updatedAt ? plot : latest));
}

/** Resolves the user's choice. The fallbacks are the phone's position, then the last saved plot. */
export function useSelectedLocation(): SelectedLocation {
  const selection = useStore(useServices().locationStore, (state) => state.selection);
  const { point, isLocating } = useCurrentPosition();
  const { plots, query: plotsQuery } = usePlots();

  const location = useMemo((): ForecastLocation | null => {
    if (selection.kind === 'point') return selection;
    const selectedPlot =
      selection.kind === 'plot' && plots.find(({ id }) => id === selection.plotId);
    if (selectedPlot) return toPlotLocation(selectedPlot);
    if (point) return { kind: 'current', point };
    const lastSavedPlot = findLastSavedPlot(plots);
    return lastSavedPlot ? toPlotLocation(lastSavedPlot) : null;
  }, [selection, plots, point]);

  return { location, isResolving: !location && (isLocating || plotsQuery.isLoading) };
}

export function useSelectLocation(): (selection: LocationSelection) => void {
  const { locationStore } = useServices();
  return useCallback((selection) => locationStore.setState({ selection }), [locationStore]);
}

/** Returns a function that selects a location and goes to the Forecast tab. */
export function useOpenForecast(): (selection: LocationSelection) => void {
  const selectLocation = useSelectLocation();
  return (selection) => {
    selectLocation(selection);
    if (router.canDismiss()) router.dismissAll();
    router.navigate('/');
  };
}
