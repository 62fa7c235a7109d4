import { MalformedLine } from './pool-line';
import { splitLine } from './split-line';

export const MAX_LINE_CHARS = 100_000_000;

/** The whole lines in each chunk. Of an endless line, only enough is kept to show that it is too long. */
async function* lineBatches(chunks: AsyncIterable<string>): AsyncGenerator<string[]> {
  let unfinished = '';
  let endedInCr = false;
  for await (const chunk of chunks) {
    // A CRLF can be cut in two by the end of a chunk.
    const rest: string = endedInCr && chunk.startsWith('\n') ? chunk.slice(1) : chunk;
    endedInCr = chunk.endsWith('\r');
    const lines = rest.replaceAll('\r\n', '\n').replaceAll('\r', '\n').split('\n');
    lines[0] = unfinished.length > MAX_LINE_CHARS ? unfinished : unfinished + lines[0];
    unfinished = lines.pop() ?? '';
    yield lines;
  }
  yield [unfinished];
}

/** Answers each chunk as it arrives. A malformed line is reported, and the lines after it are still split. */
export async function* splitStream(
  chunks: AsyncIterable<string>,
  report: (message: string) => void,
): AsyncGenerator<string> {
  let lineNumber = 0;
  for await (const lines of lineBatches(chunks)) {
    let answers = '';
    for (const line of lines) {
      lineNumber++;
      try {
        if (line.length > MAX_LINE_CHARS) throw new MalformedLine(`longer than ${MAX_LINE_CHARS} characters`);
        // This also takes off a byte order mark.
        const text = line.trim();
        if (text !== '') answers += `${splitLine(text)}\n`;
      } catch (error) {
        if (!(error instanceof MalformedLine)) throw error;
        if (answers !== '') yield answers;
        answers = '';
        report(`line ${lineNumber}: ${error.message}`);
      }
    }
    if (answers !== '') yield answers;
  }
}
