import type { RouteAccessTable } from '../support/route-access';
import { buildForm, createImage, uploadPhoto } from './requests';

export default {
  'GET /media/{fileName}': {
    kind: 'public',
    createRequest: async (owner) => {
      const path = await uploadPhoto(owner);
      await owner.patch('/me', { avatarUrl: path });
      return { path };
    },
  },
  'POST /media': {
    kind: 'anyUser',
    createRequest: async (owner) => {
      await uploadPhoto(owner);
      return { path: '/media', body: buildForm(await createImage().jpeg().toBuffer()) };
    },
  },
} satisfies RouteAccessTable;
