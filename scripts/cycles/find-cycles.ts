/** Paths are relative to the repository, with forward slashes. */
export interface Import {
  from: string;
  to: string;
}

/** One step of a cycle, with an import that causes it. */
export interface Link extends Import {
  cause: Import;
}

/**
 * The two things that an import joins, in the deepest folder that holds both ends. Each is a subfolder taken
 * whole, or that folder's own files taken together.
 */
function betweenFolders({ from, to }: Import): Import {
  const fromFolders = from.split('/').slice(0, -1);
  const toFolders = to.split('/').slice(0, -1);
  let depth = 0;
  while (depth < fromFolders.length && fromFolders[depth] === toFolders[depth]) depth++;
  const name = (folders: string[]): string =>
    `${folders.slice(0, depth + 1).join('/')}/${folders.length === depth ? '*' : ''}`;
  return { from: name(fromFolders), to: name(toFolders) };
}

function cyclesAmong(links: Link[]): Link[][] {
  const linksFrom = new Map<string, Map<string, Link>>();
  for (const link of links) {
    if (link.from !== link.to)
      linksFrom.set(link.from, (linksFrom.get(link.from) ?? new Map()).set(link.to, link));
  }
  const cycles: Link[][] = [];
  const visited = new Set<string>();
  const visit = (node: string, path: Link[]): void => {
    const start = path.findIndex(({ from }) => from === node);
    if (start >= 0) cycles.push(path.slice(start));
    if (visited.has(node)) return;
    visited.add(node);
    for (const link of linksFrom.get(node)?.values() ?? []) visit(link.to, [...path, link]);
  };
  for (const node of linksFrom.keys()) visit(node, []);
  return cycles;
}

export function fileCycles(imports: Import[]): Link[][] {
  return cyclesAmong(imports.map((cause) => ({ ...cause, cause })));
}

export function folderCycles(imports: Import[]): Link[][] {
  return cyclesAmong(imports.map((cause) => ({ ...betweenFolders(cause), cause })));
}
