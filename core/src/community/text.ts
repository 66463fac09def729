/**
 * Characters that must stay together: a flag, or a base character with its leading Thai vowel,
 * followed by combining marks, trailing Thai vowels, skin tones and joined emoji.
 * Hermes has no `Intl.Segmenter`.
 */
const CHARACTER_CLUSTER =
  /(?:[\u{1F1E6}-\u{1F1FF}]{2}|[เ-ไ]?.)(?:[\p{M}ะาำๅ\u{1F3FB}-\u{1F3FF}]|\u200D.)*/gsu;

function splitClusters(text: string): string[] {
  return text.match(CHARACTER_CLUSTER) ?? [];
}

interface TextBounds {
  maxClusterCount: number;
  maxLineCount: number;
}

/** Truncates `text` between character clusters and appends an ellipsis if anything was removed. */
export function truncateText(text: string, { maxClusterCount, maxLineCount }: TextBounds): string {
  const firstLines = text.split('\n', maxLineCount).join('\n');
  const prefix = splitClusters(firstLines).slice(0, maxClusterCount).join('');
  return prefix === text ? text : `${prefix.trimEnd()}…`;
}

export function getNameInitial(displayName: string): string {
  return splitClusters(displayName)[0]?.toUpperCase() ?? '';
}
