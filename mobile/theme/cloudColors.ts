/** Stops of the satellite imagery's palette, from warm to cold. They are the same in both schemes. */
export const cloudColors = {
  low: ['#8C8C8C40', '#C5C5C5'],
  high: ['#00FFFF', '#00007D', '#00FF00'],
  thick: ['#00FF00', '#FFFF00', '#FF3300'],
  storm: ['#FF0000', '#1A0000', '#E6E6E6', '#B2339D'],
} as const;
