import { fork, type ChildProcess } from 'node:child_process';
import { MAX_PHOTO_PIXELS } from '@farm/domain/api';
import pLimit from 'p-limit';
import { ApiError } from '../http/errors';
import { PICTURE_CONVERTER } from '../paths';

const values = { megapixels: MAX_PHOTO_PIXELS / 1e6 };
const REFUSALS = {
  tooManyPixels: () => new ApiError(413, 'too_large', 'refusals.tooManyPixels', { values }),
  tooHeavyToOpen: () => new ApiError(413, 'too_large', 'refusals.tooHeavyToOpen'),
  notAPicture: () => new ApiError(400, 'not_a_picture', 'refusals.notAPicture'),
};

/** The middle of a picture at this size, in about so many bytes at most. */
export interface Cut {
  width: number;
  height: number;
  bytes: number;
}

export interface Order {
  path: string;
  cut?: Cut;
}

type Answer = Buffer | keyof typeof REFUSALS;

// Without these, each thread keeps the memory that it once decoded with. They are read only as a process starts.
const FRUGAL = { UV_THREADPOOL_SIZE: '1', MALLOC_ARENA_MAX: '1', MALLOC_TRIM_THRESHOLD_: String(2 ** 24) };

/** Opens pictures one at a time in a process of its own, which starts when it is first needed. */
export class PictureConverter {
  private readonly inTurn = pLimit(1);
  private child?: ChildProcess;

  /** An upright JPEG with none of the upload's metadata, which may hold where it was taken. */
  async toJpeg(path: string, cut?: Cut): Promise<Buffer> {
    const answer = await this.inTurn(() => this.ask({ path, cut }));
    if (typeof answer === 'string') throw REFUSALS[answer]();
    return answer;
  }

  close(): void {
    this.child?.kill();
  }

  private ask(order: Order): Promise<Answer> {
    if (!this.child?.connected)
      this.child = fork(PICTURE_CONVERTER, [String(MAX_PHOTO_PIXELS)], {
        env: { ...process.env, ...FRUGAL },
        execArgv: ['--expose-gc'],
        serialization: 'advanced',
      });
    const child = this.child
      .removeAllListeners('message')
      .removeAllListeners('exit')
      .removeAllListeners('error');
    return new Promise((resolve, reject) => {
      child.on('message', resolve).on('error', reject);
      child.on('exit', (code, signal) =>
        reject(new Error(`The picture converter ended with ${signal ?? code}.`)),
      );
      child.send(order);
    });
  }
}
