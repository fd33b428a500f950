import { roundPoint } from '@porchling/functions/domain/distance';

import { createHttpMember } from '../emulators/httpBackend.mjs';
import { createScenarios } from '../emulators/scenarios.mjs';
import { renderPhoto } from '../seed/renderPhoto.mjs';

/** Texts at or just under their length limits. */
export const LONGEST_TEXTS = {
  firstName: 'Maximiliana-Wilhelmina Roberta',
  neighborhoodName: 'Northwest Hollywood Heights by the Willamette Bend',
  title: 'Wooden Montessori climbing triangle with a reversible ramp!!',
  requestNote:
    'Hello! Our twins have just turned two and climb everything in the house, including the bookshelf and the dog. This would give them somewhere better to go on rainy days. We live a few streets away, can come whenever it suits you, and promise to pass it on when they have outgrown it. Thank you kindly!',
};

export const NON_LATIN_TEXTS = {
  firstName: 'さくら',
  neighborhoodName: 'Маленькая Одесса',
  title: '木のおもちゃ 積み木セット',
  requestNote: '你好！我们的女儿一定会很喜欢这个玩具，谢谢你。',
};

export function selectNames({ firstName, neighborhoodName }) {
  return { firstName, neighborhoodName };
}

/**
 * Returns an area of its own for one scene: a random `point` in the central US, `createMember` for
 * families there whose photos are pictures of `emoji`, and the builders of `createScenarios`.
 * `appOptions` puts the device at that point.
 */
export function createSceneArea({ emoji = 'teddy-bear', background = 'peach' } = {}) {
  const point = roundPoint({ lat: 33 + Math.random() * 8, lng: -98 + Math.random() * 16 });

  async function createMember(profileOverrides) {
    const member = await createHttpMember({ ...point, ...profileOverrides });
    const uploadPhoto = async (imageBytes) =>
      member.uploadPhoto(imageBytes ?? (await renderPhoto({ emoji, background })));
    return { ...member, uploadPhoto };
  }

  const appOptions = { overrides: { location: { point } } };
  return { point, appOptions, createMember, ...createScenarios(createMember) };
}
