import { commonMessages } from '../../../mobile/i18n/common';
import { communityMessages } from '../../../mobile/i18n/community';
import { composerMessages } from '../../../mobile/i18n/composer';
import { memberMessages } from '../../../mobile/i18n/members';
import { moderationMessages } from '../../../mobile/i18n/moderation';
import { DEMO_USERS } from '../../demo';
import { drawDemoPhoto } from '../../server/seeds/demo-photos';
import type { SceneContext, Scenes } from '../scene';

const POST_TEXTS = {
  th: 'ข้าวเริ่มออกรวงแล้ว อีกเดือนน่าจะได้เกี่ยว',
  en: 'The rice is heading. About a month until harvest.',
};

function pressFirstButton({ page }: SceneContext, name: string): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

async function fillComposer({ page, language, pressControl }: SceneContext): Promise<void> {
  const messages = composerMessages[language];
  await page.getByRole('textbox', { name: messages.text }).fill(POST_TEXTS[language]);
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(messages.gallery);
  const buffer = await drawDemoPhoto('ripeRice', 7);
  await (await fileChooser).setFiles({ name: 'field.jpg', mimeType: 'image/jpeg', buffer });
}

export default {
  'community-feed': {
    path: '/community',
    user: 'grower',
    runSteps: async (context) => {
      const { language, captureScreen, captureFullHeight, pressControl } = context;
      const messages = communityMessages[language];
      const moderation = moderationMessages[language];
      await captureScreen('community-feed');
      await captureFullHeight('community-feed-full');
      await pressControl(`${messages.comments}: 3`);
      await captureFullHeight('community-post');
      await pressControl(messages.photoPosition(1, 3));
      await captureScreen('community-photo');
      await pressControl(commonMessages[language].back);
      await pressControl(moderation.report.post);
      await pressControl(moderation.reasons.other);
      await captureScreen('community-report');
    },
  },
  'community-member': {
    path: '/community',
    user: 'newMember',
    runSteps: async (context) => {
      const { page, language, captureScreen, pressControl } = context;
      await pressFirstButton(context, DEMO_USERS[1].displayName);
      await captureScreen('community-member');
      await page.context().setOffline(true);
      await pressControl(memberMessages[language].block);
      await captureScreen('community-member-blocked');
      await pressControl(commonMessages[language].back);
      await pressControl(commonMessages[language].tabs.profile);
      await pressControl(memberMessages[language].blockedMembers);
      await captureScreen('community-blocked-members');
    },
  },
  'community-own-posts': {
    path: '/profile',
    user: 'grower',
    runSteps: async ({ language, captureFullHeight, pressControl }) => {
      await pressControl(memberMessages[language].myPosts);
      await captureFullHeight('community-own-posts');
    },
  },
  'community-empty': {
    path: '/community',
    user: 'newMember',
    isLocationDenied: true,
    runSteps: async ({ language, captureScreen, pressControl }) => {
      await captureScreen('community-no-location');
      await pressControl(communityMessages[language].showAllPosts);
      await pressControl(communityMessages[language].followingOnly);
      await captureScreen('community-empty');
    },
  },
  'community-composer': {
    path: '/compose/new',
    user: 'grower',
    runSteps: async (context) => {
      const { page, language, captureScreen, captureFullHeight, pressControl } = context;
      await captureScreen('community-composer-empty');
      await fillComposer(context);
      await captureFullHeight('community-composer');
      await page.context().setOffline(true);
      await pressControl(composerMessages[language].publish);
      await captureScreen('community-rules');
      await pressControl(moderationMessages[language].acceptRules);
      await captureScreen('community-post-pending');
      await page.route('**/media', (route) => route.abort());
      await page.context().setOffline(false);
      await captureScreen('community-upload-failed');
    },
  },
} satisfies Scenes;
