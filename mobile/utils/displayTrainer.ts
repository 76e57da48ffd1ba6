export const formatRating = (ratingAvg: number): string => (Math.round(ratingAvg * 10) / 10).toFixed(1);

/** Distances run between ZIP centres, so anything below a mile has no meaningful figure. */
export function formatDistance(distanceMi: number): string {
  if (distanceMi < 1) return 'under\u00a01\u00a0mi';
  return `${distanceMi.toFixed(distanceMi < 10 ? 1 : 0)}\u00a0mi`;
}

export const formatAgeRange = (minAge: number, maxAge: number): string => (minAge === maxAge ? `age ${minAge}` : `ages ${minAge}–${maxAge}`);
