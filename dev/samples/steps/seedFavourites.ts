import {subDays} from 'date-fns/subDays';
import {type SampleWorld} from '#dev/samples/SampleWorld';
import {favourites} from '#server/db/schema/trainers';

const FAVOURITE_NAMES = {
  athlete: ['Maya Ellison', 'Andre Voss', 'Gabe Lindstrom'],
  parent: ['Maya Ellison', 'Camila Restrepo', 'Lena Ortiz', 'Sofia Marchetti'],
};

export async function seedFavourites({stack, accounts, trainers}: SampleWorld): Promise<void> {
  for (const accountKey of ['athlete', 'parent'] as const) {
    const savedTrainers = trainers.filter(({name}) => FAVOURITE_NAMES[accountKey].includes(name));
    await stack.context.db.insert(favourites).values(savedTrainers.map((trainer, index) => (
      {userId: accounts[accountKey].id, trainerId: trainer.id, createdAt: subDays(stack.clock.now(), index + 1)}
    )));
  }
}
