/** `1:05` */
export const formatClipLength = (seconds: number): string => `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

/** `987`, `1.2K` */
export const formatLikeCount = (count: number): string => (count < 1000 ? String(count) : `${Math.floor(count / 100) / 10}K`);
