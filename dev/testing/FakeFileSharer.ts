import type { FileSharer, ShareOutcome } from '../../src/device/FileSharer';

/** Records the paths that reach the share sheet and Save to Files. */
export class FakeFileSharer implements FileSharer {
  sharedPaths: string[] = [];
  savedPaths: string[] = [];
  /** The answer to each request; an Error rejects it. */
  outcome: ShareOutcome | Error = 'completed';

  async shareFile(path: string): Promise<ShareOutcome> {
    this.sharedPaths.push(path);
    return this.getOutcome();
  }

  async saveToFiles(path: string): Promise<ShareOutcome> {
    this.savedPaths.push(path);
    return this.getOutcome();
  }

  private getOutcome(): ShareOutcome {
    if (this.outcome instanceof Error) {
      throw this.outcome;
    }
    return this.outcome;
  }
}
