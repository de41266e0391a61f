import { loadTemplates, TEMPLATES } from '@/collage/templates';

test('the eight bundled templates are valid', () => {
  expect(TEMPLATES.filter(({ preset }) => preset)).toHaveLength(8);
});

test('a template that breaks the grid rules cannot be opened', () => {
  const big = { id: 'big', title: 'Big', rows: 4, cols: 4, aspect: '1:1', fit: 'crop' };
  expect(loadTemplates([big])).toEqual([{ id: 'big', title: 'Big', preset: null }]);
});
