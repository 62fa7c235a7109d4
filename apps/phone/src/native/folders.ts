import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

const { fs } = BlobUtil;

/** Bare paths, as react-native-blob-util wants them. */
export interface Folders {
  lasting(): Promise<string>;
  /** A new, unused path. What is put there lasts until the next launch at most. */
  scratchPath(): Promise<string>;
  /** Moves a file that another library made into scratch, under the given name. */
  adopt(path: string, name: string): Promise<string>;
  /** Removes all that was adopted: the camera's photos and shared files. Transfers under way keep theirs. */
  discardAdopted(): Promise<void>;
  emptyScratch(): Promise<void>;
}

export const toUri = (path: string): string => `file://${path.split('/').map(encodeURIComponent).join('/')}`;
export const toPath = (uri: string): string => decodeURIComponent(uri.replace(/^file:\/\//, ''));

/** Android fails to unlink what is not there. */
export async function discard(path: string): Promise<void> {
  if (await fs.exists(path)) await fs.unlink(path);
}

async function empty(folder: string): Promise<void> {
  await Promise.all((await fs.ls(folder)).map((name) => discard(`${folder}/${name}`)));
}

export function createFolders(): Folders {
  // Side by side, so that a move from one to the other is a rename. The system never clears either.
  const home = fs.dirs.DocumentDir;
  const lasting = `${home}/files-1`;
  const scratch = `${home}/scratch`;
  let prepared: Promise<void> | undefined;
  let scratchCount = 0;
  const adopted: string[] = [];

  async function prepare(): Promise<void> {
    // Keeps these files and the vault out of iOS backups. Android's manifest does that, and there the call never returns.
    if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(home);
    for (const folder of [lasting, scratch]) if (!(await fs.exists(folder))) await fs.mkdir(folder);
    await empty(scratch);
  }

  function ready(): Promise<void> {
    return (prepared ??= prepare().catch((error: unknown) => {
      prepared = undefined;
      throw error;
    }));
  }

  async function scratchPath(): Promise<string> {
    await ready();
    // The date keeps an image view from showing what it cached for the same path in an earlier launch.
    return `${scratch}/${Date.now()}-${++scratchCount}`;
  }

  // A failure here is tried again, and reported, at the first use.
  ready().catch(() => {});

  return {
    lasting: () => ready().then(() => lasting),
    scratchPath,
    async adopt(path, name) {
      const folder = await scratchPath();
      await fs.mkdir(folder);
      adopted.push(folder);
      await fs.cp(path, `${folder}/${name}`).finally(() => discard(path));
      return `${folder}/${name}`;
    },
    async discardAdopted() {
      await Promise.all(adopted.splice(0).map(discard));
    },
    emptyScratch: () => ready().then(() => empty(scratch)),
  };
}
