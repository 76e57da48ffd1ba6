import {cleanUpVideos} from '#server/services/VideoService/cleanUpVideos';
import {removeUnusedVideoFiles, removeVideoFilesJob} from '#server/services/VideoService/videoFiles';
import {inspectVideo, inspectVideoJob, transcodeVideo, transcodeVideoJob} from '#server/services/VideoService/videoProcessing';
import {handleJob, type JobHandler, scheduleJob} from './JobHandler';

export const videoJobs: JobHandler[] = [
  handleJob(inspectVideoJob, inspectVideo),
  {...handleJob(transcodeVideoJob, transcodeVideo), isCpuBound: true},
  handleJob(removeVideoFilesJob, removeUnusedVideoFiles),
  scheduleJob('clean_up_videos', '*/10 * * * *', cleanUpVideos),
];
