import type { SceneContext } from './defineScenes';
import { DraftPage } from '../fixtures/drafts';
import { createPhotoFile } from '../fixtures/sampleFiles';

export const SAMPLES = {
  en: {
    title: 'Lakeside cabin guide',
    text: 'Welcome! The key is in the lockbox by the porch. Help yourself to firewood.',
    rows: [
      ['Wi-Fi', 'Lakeside-5G'],
      ['Password', 'loon-paddle-42'],
      ['Check-out', 'Sunday, 11:00'],
    ],
  },
  zh: {
    title: '湖边小屋入住指南',
    text: '欢迎入住！钥匙在门廊的密码盒里，柴火可以随意取用。',
    rows: [
      ['无线网', 'Lakeside-5G'],
      ['密码', 'loon-paddle-42'],
      ['退房', '周日 11:00'],
    ],
  },
};

export async function startDraft({ page, api, t }: SceneContext, kind?: 'post' | 'board') {
  const draft = new DraftPage(page, t);
  await draft.start(await api.createVerifiedUser(), kind);
  return draft;
}

export async function addSampleContent(context: SceneContext) {
  const draft = await startDraft(context, 'board');
  await draft.addText(SAMPLES[context.language].text);
  await draft.addFiles('photo', [await createPhotoFile()]);
  await draft.addTable(SAMPLES[context.language].rows);
  return draft;
}
