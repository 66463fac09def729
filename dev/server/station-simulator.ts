export const startStationSimulator: (apiUrl: string) => void = () => {};
