import {type Sport} from '@repside/contract/sports';
import {subHours} from 'date-fns/subHours';
import {type SampleUser} from '#dev/factories/createAccount';
import {createPublishedVideo} from '#dev/factories/createVideo';
import {type SampleClipName} from '#dev/samples/clips/sampleClips';
import {type SampleWorld} from '#dev/samples/SampleWorld';
import {videoLikes} from '#server/db/schema/videos';
import {reportVideo} from '#server/services/VideoService/videoModeration';

type SamplePost = [author: SampleUser | undefined, clipName: SampleClipName, caption: string];

/** Newest first. */
function listSamplePosts({accounts, trainers, athletes, children}: SampleWorld): SamplePost[] {
  const findTrainer = (sport: Sport): SampleUser | undefined => trainers.find((trainer) => trainer.sports.includes(sport));
  return [
    [accounts.trainer, 'basketballCones', 'Three cones, then a pull-up. Stay low through the last crossover.'],
    [athletes[1], 'soccerNight', 'Winner in the 88th minute. Still can’t believe it went in.'],
    [findTrainer('baseball'), 'baseballHit', 'Hips first, hands last. Let the ball travel and drive it back up the middle.'],
    [accounts.athlete, 'basketballOutdoor', 'Two hundred of these a day since August. It’s starting to show.'],
    [findTrainer('soccer'), 'soccerSlalom', 'Small touches through the gates, one look up, far corner.'],
    [children[1], 'trackHurdles', 'New personal best in the 100 m hurdles, from lane 4.'],
    [accounts.trainer, 'volleyballSpike', 'Pass, set, swing. Start your approach when the ball leaves the setter’s hands.'],
    [athletes[6], 'tennisRally', 'Longest rally of the tournament, on set point.'],
    [accounts.coach, 'basketballCones', 'Hawks, this is Tuesday’s warm-up. Ten makes from each side.'],
    [accounts.athlete, 'basketballCones', 'Tryout prep with Coach Maya.'],
    [accounts.trainer, 'basketballOutdoor', 'Sell the drive, then rise. Your defender’s feet tell you when.'],
    [accounts.athlete, 'trackHurdles', 'Off-season speed work.'],
    [accounts.facility, 'volleyballSpike', 'Open gym for volleyball is on Court 2 every Friday.'],
  ];
}

export async function seedVideos(world: SampleWorld): Promise<void> {
  const {stack, faker, athletes} = world;
  const now = stack.clock.now();
  for (const [index, [author, clipName, caption]] of [...listSamplePosts(world).entries()].toReversed()) {
    if (!author) continue;
    const video = await createPublishedVideo(stack, author, {clipName, caption, createdAt: subHours(now, 2 + index ** 2)});
    const fans = faker.helpers.arrayElements(athletes, {min: 8, max: 110});
    await stack.context.db.insert(videoLikes).values(fans.map((fan) => ({videoId: video.id, userId: fan.id, createdAt: now})));
  }

  const [reportedAuthor, ...reporters] = athletes.slice(-4);
  if (!reportedAuthor) return;
  const video = await createPublishedVideo(stack, reportedAuthor, {clipName: 'soccerSlalom', caption: 'Selling cleats, every size, half price. Find me after practice.'});
  for (const reporter of reporters) await reportVideo(stack.context, reporter, video.id, 'spam');
}
