import { expect, test } from '@playwright/test';
import { fileCycles, folderCycles } from '../../scripts/cycles/find-cycles';

const imports = (...lines) => lines.map((line) => line.split(' > ')).map(([from, to]) => ({ from, to }));
const members = (cycles) => cycles.map((cycle) => cycle.map(({ from }) => from));

test('files that import each other in a ring are a cycle', () => {
  const ring = imports('main.ts > a.ts', 'a.ts > b.ts', 'b.ts > c.ts', 'c.ts > a.ts');
  expect(members(fileCycles(ring))).toEqual([['a.ts', 'b.ts', 'c.ts']]);
  expect(folderCycles(ring)).toEqual([]);
});

test('two folders are a cycle through any of their subfolders', () => {
  const crossed = imports('src/a/x/1.ts > src/b/y/2.ts', 'src/b/z/3.ts > src/a/4.ts');
  expect(fileCycles(crossed)).toEqual([]);
  expect(members(folderCycles(crossed))).toEqual([['src/a/', 'src/b/']]);
});

test("a folder's own files may stand above a subfolder or below it, but not both", () => {
  expect(folderCycles(imports('src/main.ts > src/a/1.ts', 'src/b/2.ts > src/log.ts'))).toEqual([]);
  const both = imports('src/main.ts > src/a/1.ts', 'src/a/1.ts > src/log.ts');
  expect(members(folderCycles(both))).toEqual([['src/*', 'src/a/']]);
});

test('two ways to one file are no cycle', () => {
  const diamond = imports('a/1.ts > b/1.ts', 'a/1.ts > c/1.ts', 'b/1.ts > d/1.ts', 'c/1.ts > d/1.ts');
  expect([...fileCycles(diamond), ...folderCycles(diamond)]).toEqual([]);
});
