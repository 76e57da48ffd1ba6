import {buildSampleTemplate} from '#test/support/sampleTemplate';
import {exportWebApp} from './exportWebApp';

export default async function prepareRun() {
  await Promise.all([exportWebApp(), buildSampleTemplate()]);
}
