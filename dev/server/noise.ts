function hashNumber(value: number): number {
  const scrambled = Math.sin(value * 91.7) * 10_000;
  return scrambled - Math.floor(scrambled);
}

/** Returns a repeatable value from 0 to 1 that changes smoothly with `position`. */
export function sampleNoise(position: number, seed: number): number {
  const index = Math.floor(position);
  const weight = (1 - Math.cos((position - index) * Math.PI)) / 2;
  return (
    hashNumber(index + seed * 13.1) * (1 - weight) + hashNumber(index + 1 + seed * 13.1) * weight
  );
}
