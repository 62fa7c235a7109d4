import ts from 'typescript';
import { flatten, placeholdersOf, PLURAL_KEY, type Wordings } from './catalogue-gaps';

function nodesUnder(node: ts.Node): ts.Node[] {
  const nodes = [node];
  node.forEachChild((child) => void nodes.push(...nodesUnder(child)));
  return nodes;
}

/** `stages.${stage}` may stand for any key directly under `stages`. */
function patternOf({ head, templateSpans }: ts.TemplateExpression) {
  const fixed = [head.text, ...templateSpans.map(({ literal }) => literal.text)];
  return new RegExp(`^${fixed.map((text) => text.replace(/\W/g, '\\$&')).join('\\w+')}$`);
}

/** The keys that an argument spells out, on either side of a `? :`. */
function keysIn(node: ts.Node | undefined): string[] {
  if (node && ts.isConditionalExpression(node)) return [node.whenTrue, node.whenFalse].flatMap(keysIn);
  return node && ts.isStringLiteralLike(node) ? [node.text] : [];
}

/** The placeholders that a call fills in. Null if the source does not show them. */
function namesIn(values: ts.Node | undefined) {
  if (!values) return [];
  if (!ts.isObjectLiteralExpression(values) || values.properties.some(ts.isSpreadAssignment)) return null;
  return values.properties.map(({ name }) => (name as ts.Identifier).text);
}

/** Names each text that no source file uses, and each call of `t` that leaves a placeholder unfilled. */
export function keyUseFaults(catalogue: Wordings, sourceByFile: Record<string, string>): string[] {
  const texts = flatten(catalogue).map(([key, text]) => [PLURAL_KEY.exec(key)?.[1] ?? key, text] as const);
  const nodes = Object.entries(sourceByFile).flatMap(([file, source]) =>
    nodesUnder(ts.createSourceFile(file, source, ts.ScriptTarget.Latest)),
  );

  const spelledOut = new Set(nodes.flatMap(keysIn));
  const patterns = nodes
    .filter(ts.isTemplateExpression)
    .filter(({ head }) => head.text.includes('.'))
    .map(patternOf);
  const unused = texts
    .filter(([key]) => !spelledOut.has(key) && !patterns.some((pattern) => pattern.test(key)))
    .map(([key]) => `no code uses ${key}`);

  const calls = nodes
    .filter(ts.isCallExpression)
    .filter(({ expression }) => ts.isIdentifier(expression) && expression.text === 't');
  const unfilled = calls.flatMap(({ arguments: [first, values] }) => {
    const [keys, given] = [keysIn(first), namesIn(values)];
    return texts
      .filter(([key]) => keys.includes(key))
      .flatMap(([key, text]) =>
        placeholdersOf(text)
          .filter((name) => given && !given.includes(name))
          .map((name) => `a call gives ${key} no {{${name}}}`),
      );
  });

  return [...new Set([...unused, ...unfilled])];
}
