/** `1 review`, `62 reviews` */
export const formatCount = (count: number, singular: string, plural: string = `${singular}s`): string =>
  `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
