import { loadTemplates, TEMPLATES } from '@/collage/templates';

test('the eleven bundled templates are valid', () => {
  expect(TEMPLATES.filter(({ preset }) => preset)).toHaveLength(11);
});

test('a template that breaks the grid rules cannot be opened', () => {
  const big = { id: 'big', title: 'Big', rows: 4, cols: 4, aspect: '1:1', fit: 'crop' };
  expect(loadTemplates([big])).toEqual([{ id: 'big', title: 'Big', preset: null }]);
});
