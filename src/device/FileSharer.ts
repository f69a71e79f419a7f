export type ShareOutcome = 'completed' | 'dismissed';

/** `path` is the absolute path of an .m4a file; its last component is the name that recipients see. */
export interface FileSharer {
  shareFile(path: string): Promise<ShareOutcome>;
  saveToFiles(path: string): Promise<ShareOutcome>;
}
