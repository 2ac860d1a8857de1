import { groupIdOf } from '@farm/domain/community/groups';
import { aBaseline, aCrop, anEntry, aPlot, aTask } from '../../../packages/domain/test/builders';
import { aPicture, photoForm } from './pictures';
import type { TestGrower } from './server';

/** Gives a grower one of everything, with `mark` in each text, and returns the ids by their routes' names. */
export async function makeOneOfEverything(grower: TestGrower, mark: string): Promise<Record<string, string>> {
  async function made(request) {
    const { status, body } = await request;
    if (status >= 300) throw new Error(JSON.stringify(body));
    return body;
  }
  const { key } = await made(grower.post('/media', photoForm(await aPicture().jpeg().toBuffer())));
  const plot = await grower.save('plots', aPlot({ name: mark }));
  const crop = await grower.save('crops', aCrop({ plotId: plot.id, variety: mark }));
  const entry = await grower.save(
    'interventions',
    anEntry({ plotId: plot.id, cropIds: [crop.id], photoKeys: [key], notes: mark }),
  );
  const task = await grower.save('tasks', aTask({ plotId: plot.id, title: mark }));
  const baseline = await grower.save('baselines', aBaseline({ cropSpecies: mark }));
  const [advice] = (await made(grower.get('/recommendations'))).items;
  const group = await made(grower.put(`/groups/${groupIdOf('crop', 'tomato')}/membership`));
  const linked = { groupId: group.id, photoKeys: [key], interventionId: entry.id };
  const post = await made(grower.post('/posts', { text: mark, ...linked }));
  const comment = await made(grower.post(`/posts/${post.id}/comments`, { text: mark }));
  const report = await made(grower.post('/reports', { targetType: 'post', targetId: post.id, reason: mark }));
  return {
    groups: group.id,
    posts: post.id,
    comments: comment.id,
    reports: report.id,
    media: key,
    plots: plot.id,
    crops: crop.id,
    interventions: entry.id,
    tasks: task.id,
    baselines: baseline.id,
    recommendations: advice.id,
  };
}
