import { selectPages } from './select-pages.ts';

test('refuses a key that the driver has rounded, which would repeat its page forever', async () => {
  const sql = { query: async () => [{ pageKey: 2 ** 53 }] };

  const firstPage = selectPages(sql, { columns: '*', from: 'poles', key: 'fid' }).next();

  await expect(firstPage).rejects.toMatchObject({ failure: { code: 'corruptFile' } });
});
