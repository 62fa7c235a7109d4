import { controlPath, type Controls } from '../../shared/controls';
import { serverUrl } from '../stand-ins/this-phone';

export async function control<Name extends keyof Controls>(
  name: Name,
  input: Parameters<Controls[Name]>[0],
): Promise<Awaited<ReturnType<Controls[Name]>>> {
  const response = await fetch(serverUrl + controlPath(name), {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(input),
  });
  const answer = await response.json();
  if (!response.ok) throw new Error(answer.message);
  return answer;
}
