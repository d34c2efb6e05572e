import { randomInt } from 'node:crypto';

import { createUniqueEmail, expect, expectAccessible, test } from './fixtures';
import { fillField, pressButton } from './fixtures/controls';

test.use({ locale: 'zh-CN' });

/** Two random Han characters, so that a repeated run finds its phrase free. */
function createUniqueWord(): string {
  return String.fromCodePoint(randomInt(0x4e00, 0x9fa5), randomInt(0x4e00, 0x9fa5));
}

test('a Chinese phrase published with spaces opens without them', async ({
  page,
  otherPage,
  api,
}) => {
  const email = createUniqueEmail();
  const word = createUniqueWord();
  await page.goto('/create');
  await pressButton(page, '创建账号');
  await fillField(page, '昵称', '林晓雨');
  await fillField(page, '邮箱', email);
  await fillField(page, '密码', 'correct horse battery');
  await pressButton(page, '创建账号');
  await expect(page.getByText('请查收邮件')).toBeVisible();
  await fillField(page, '6 位验证码', await api.readMailedCode(email));
  await pressButton(page, '完成验证');
  await pressButton(page, '新帖子');
  await pressButton(page, '添加文字');
  await fillField(page, '文字内容', '周六早上八点，北门集合。');
  await pressButton(page, '完成');
  await pressButton(page, '下一步');
  await fillField(page, '标题', '周末徒步路线');
  await fillField(page, '口令', `蓝色 河流 ${word}`);
  await expectAccessible(page);
  await pressButton(page, '发布');
  await expect(page.getByText('发布成功', { exact: true })).toBeVisible();

  await otherPage.goto('/');
  await fillField(otherPage, '口令', `蓝色河流${word}。`);
  await pressButton(otherPage, '打开');

  await expect(otherPage.getByText('周六早上八点，北门集合。')).toBeVisible();
  await expectAccessible(otherPage);
});
